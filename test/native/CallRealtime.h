#pragma once

namespace nilas::test {

/// RealtimeSanitizer checks everything that runs inside `function`.
template <typename Function>
auto callRealtime(const Function& function) noexcept
#ifdef NILAS_REALTIME_SANITIZER
    [[clang::nonblocking]]
#endif
{
  return function();
}

}  // namespace nilas::test
