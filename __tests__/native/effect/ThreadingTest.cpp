#include <doctest/doctest.h>

#include <algorithm>
#include <array>
#include <numeric>
#include <thread>
#include <vector>

#include "effect/threading/SpscQueue.h"
#include "effect/threading/TripleBuffer.h"

namespace nilas::test {
namespace {

constexpr int kItemCount = 20000;

TEST_CASE("the queue refuses an item when it is full") {
  SpscQueue<int, 2> queue;
  REQUIRE(queue.push(1));
  REQUIRE(queue.push(2));
  CHECK_FALSE(queue.push(3));
}

TEST_CASE("the queue delivers every item to another thread in order") {
  std::vector<int> expected(kItemCount);
  std::iota(expected.begin(), expected.end(), 0);
  SpscQueue<int, 256> queue;
  const std::jthread producer([&] {
    for (const int item : expected) {
      while (!queue.push(item)) std::this_thread::yield();
    }
  });

  std::vector<int> received(kItemCount);
  for (int& item : received) {
    while (!queue.pop(item)) std::this_thread::yield();
  }
  CHECK((received == expected));
}

TEST_CASE("the triple buffer gives another thread whole snapshots in order") {
  using Snapshot = std::array<int, 64>;
  TripleBuffer<Snapshot> buffer;
  const std::jthread writer([&] {
    for (int version = 1; version <= kItemCount; ++version) {
      buffer.getWriteSlot().fill(version);
      buffer.publish();
    }
  });

  for (int version = 0; version < kItemCount;) {
    const Snapshot& snapshot = buffer.readLatest();
    REQUIRE(snapshot.front() >= version);
    version = snapshot.front();
    REQUIRE(std::count(snapshot.begin(), snapshot.end(), version) == std::ssize(snapshot));
  }
}

}  // namespace
}  // namespace nilas::test
