#pragma once

#include <array>
#include <span>

#include "effect/generated/ParameterTable.h"

namespace nilas {

/// The bins below Nyquist. The Nyquist bin cannot carry a phase, so the effect leaves it empty.
inline constexpr int kUsedBinCount = kBinCount - 1;

/// A value for each bin, with spare bins at both ends so that lobes need no bounds checks.
template <typename Value, int kPadding = 16>
class PaddedBins {
 public:
  Value& operator[](int bin) { return values_[kPadding + bin]; }
  const Value& operator[](int bin) const { return values_[kPadding + bin]; }
  Value* data() { return &values_[kPadding]; }
  const Value* data() const { return &values_[kPadding]; }
  std::span<Value> first(int count) { return std::span(values_).subspan(kPadding, count); }
  void clear() { values_.fill(Value{}); }

 private:
  alignas(32) std::array<Value, kUsedBinCount + 2 * kPadding> values_{};
};

}  // namespace nilas
