#pragma once

#include <cstdint>
#include <vector>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// The recent input, addressed by its position in frames since the last reset.
class InputHistory {
 public:
  struct Window {
    const float* left;
    const float* right;
  };

  /// A window may be `maxWindowSize` frames long and end up to `maxAge` frames in the past.
  InputHistory(int maxWindowSize, int maxAge);
  void reset();
  void append(const StereoChunk& chunk);
  std::int64_t getPosition() const { return position_; }

  /// The `size` frames before `endPosition`, valid until the next call of any method.
  Window getWindow(std::int64_t endPosition, int size);

 private:
  int capacity_;
  std::int64_t position_ = 0;
  // Rings of `capacity_` frames, each followed by room to unwrap a window that crosses its end.
  std::vector<float> left_;
  std::vector<float> right_;
};

}  // namespace nilas
