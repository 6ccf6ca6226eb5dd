#pragma once

#include <atomic>

namespace nilas {

/// Set by any thread to ask long-running work to return early.
using CancellationFlag = std::atomic<bool>;

}  // namespace nilas
