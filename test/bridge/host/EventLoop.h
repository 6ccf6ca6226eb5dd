#pragma once

#include <ReactCommon/CallInvoker.h>

#include <condition_variable>
#include <deque>
#include <mutex>
#include <stdexcept>
#include <utility>

namespace nilas::test {

/// The JavaScript thread's task queue for the lifetime of one runtime.
class EventLoop final : public facebook::react::CallInvoker {
 public:
  using CallInvoker::invokeAsync;
  using CallInvoker::invokeSync;

  /// Like React Native's scheduler, it drops a task that arrives after its runtime has ended.
  void invokeAsync(facebook::react::CallFunc&& task) noexcept override {
    const std::lock_guard lock(mutex_);
    if (!stopped_) tasks_.push_back(std::move(task));
    changed_.notify_one();
  }

  void invokeSync(facebook::react::CallFunc&& /*task*/) override {
    throw std::logic_error("invokeSync is not supported");
  }

  void runUntilStopped(facebook::jsi::Runtime& runtime) {
    while (const facebook::react::CallFunc task = waitForTask()) task(runtime);
  }

  void stop() {
    const std::lock_guard lock(mutex_);
    stopped_ = true;
    changed_.notify_one();
  }

 private:
  facebook::react::CallFunc waitForTask() {
    std::unique_lock lock(mutex_);
    changed_.wait(lock, [this] { return stopped_ || !tasks_.empty(); });
    if (stopped_) {
      tasks_.clear();
      return nullptr;
    }
    facebook::react::CallFunc task = std::move(tasks_.front());
    tasks_.pop_front();
    return task;
  }

  std::mutex mutex_;
  std::condition_variable changed_;
  std::deque<facebook::react::CallFunc> tasks_;
  bool stopped_ = false;
};

}  // namespace nilas::test
