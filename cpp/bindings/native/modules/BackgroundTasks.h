#pragma once

#include <ReactCommon/CallInvoker.h>
#include <react/bridging/Bridging.h>

#include <any>
#include <chrono>
#include <functional>
#include <future>
#include <memory>
#include <string>
#include <type_traits>
#include <utility>
#include <vector>

#include "bindings/native/threading/Cancellation.h"

namespace nilas {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

/// Runs a TurboModule's slow work on other threads, and brings results back to the JavaScript
/// thread. No other thread touches a JavaScript value, so a reload may destroy the runtime at any
/// time. The destructor waits for running tasks: declare this after every member that they use.
class BackgroundTasks {
 public:
  explicit BackgroundTasks(std::shared_ptr<react::CallInvoker> jsInvoker)
      : jsInvoker_(std::move(jsInvoker)) {}

  ~BackgroundTasks() { *shuttingDown_ = true; }
  BackgroundTasks(const BackgroundTasks&) = delete;
  BackgroundTasks& operator=(const BackgroundTasks&) = delete;

  const CancellationFlag& getShutdownFlag() const { return *shuttingDown_; }

  /// Any thread. `callback` is dropped if this object is destroyed first.
  void postToJsThread(std::function<void()> callback) const {
    jsInvoker_->invokeAsync(
        [shuttingDown = shuttingDown_, callback = std::move(callback)](jsi::Runtime&) {
          if (!*shuttingDown) callback();
        });
  }

  /// JavaScript thread. The promise takes the result of `work`, or the message of its exception.
  template <typename... Result, typename Work>
  react::AsyncPromise<Result...> runTask(jsi::Runtime& runtime, Work work) {
    std::erase_if(tasks_, [](const Task& task) {
      return task.completion.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
    });
    react::AsyncPromise<Result...> promise(runtime, jsInvoker_);
    auto completion =
        std::async(std::launch::async, [this, promise, work = std::move(work)]() mutable {
          auto settlePromise = runAndBindOutcome(std::move(work), std::move(promise));
          postToJsThread(std::move(settlePromise));
        });
    tasks_.push_back({promise, std::move(completion)});
    return promise;
  }

 private:
  struct Task {
    /// Outlives the thread's copies, since the last copy of a promise releases a JavaScript object.
    std::any promise;
    /// A future from std::async joins its thread when it is destroyed.
    std::future<void> completion;
  };

  /// Returns the function that settles `promise`.
  template <typename Work, typename Promise>
  static std::function<void()> runAndBindOutcome(Work work, Promise promise) {
    try {
      if constexpr (std::is_void_v<decltype(work())>) {
        work();
        return [promise]() mutable { promise.resolve(); };
      } else {
        return [promise, result = work()]() mutable { promise.resolve(std::move(result)); };
      }
    } catch (const std::exception& error) {
      return [promise, message = std::string(error.what())]() mutable { promise.reject(message); };
    }
  }

  std::shared_ptr<react::CallInvoker> jsInvoker_;
  std::shared_ptr<CancellationFlag> shuttingDown_ = std::make_shared<CancellationFlag>(false);
  std::vector<Task> tasks_;
};

}  // namespace nilas
