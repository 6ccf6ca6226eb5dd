#pragma once

#include <chrono>
#include <functional>
#include <future>
#include <thread>
#include <utility>

namespace nilas {

/// Calls `step` on its own thread: at once, then after every `interval` until `step` returns false.
/// The audio thread cannot wake another thread without a system call, so its partners poll.
/// The destructor waits for a running `step`: declare this after every member that `step` uses.
class PeriodicThread {
 public:
  PeriodicThread(std::chrono::milliseconds interval, std::function<bool()> step)
      : thread_([interval, step = std::move(step), stopped = stopSignal_.get_future()] {
          while (step() && stopped.wait_for(interval) == std::future_status::timeout) {
          }
        }) {}

  ~PeriodicThread() {
    stopSignal_.set_value();
    thread_.join();
  }

  PeriodicThread(const PeriodicThread&) = delete;
  PeriodicThread& operator=(const PeriodicThread&) = delete;

 private:
  std::promise<void> stopSignal_;
  std::thread thread_;
};

}  // namespace nilas
