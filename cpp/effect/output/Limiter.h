#pragma once

#include <array>
#include <vector>

#include "effect/dsp/StereoChunk.h"
#include "effect/output/DelayLine.h"

namespace nilas {

/// A stereo-linked lookahead limiter with a threshold of exactly 1. A signal that stays within the
/// threshold passes bit for bit.
///
/// The gain is computed once per segment and interpolated. The state holds the reduction,
/// 1 - gain, because a float can decay all the way to 0 but stalls short of 1.
class Limiter {
 public:
  void prepare(double sampleRate);
  void reset();
  int getLookaheadFrames() const { return lookaheadFrames_; }
  /// Works in place, and delays `chunk` by the lookahead.
  void process(StereoChunk& chunk);

 private:
  static constexpr int kSegmentSize = 16;
  static constexpr int kSegmentCount = kChunkSize / kSegmentSize;
  using SegmentValues = std::array<float, kSegmentCount>;

  SegmentValues trackReduction(const StereoChunk& chunk, float chunkPeak);
  SegmentValues smoothIntoGains(const SegmentValues& reductions);
  void applyGains(const SegmentValues& gains, const float* left, const float* right,
                  StereoChunk& output);

  int lookaheadFrames_ = 0;
  DelayLine leftDelay_;
  DelayLine rightDelay_;

  /// A ring of the chunk peaks within the hold time.
  std::vector<float> heldPeaks_;
  std::size_t heldPeakIndex_ = 0;
  float releaseCoefficient_ = 0.0f;
  float reduction_ = 0.0f;

  std::vector<float> attackWindow_;
  /// One reduction per segment, oldest first: the attack window's span and one chunk.
  std::vector<float> reductionHistory_;
  float previousGain_ = 1.0f;
  bool isLimiting_ = false;
};

}  // namespace nilas
