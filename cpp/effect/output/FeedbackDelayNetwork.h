#pragma once

#include <array>

#include "effect/dsp/StereoChunk.h"
#include "effect/output/DelayLine.h"
#include "effect/output/LossFilter.h"

namespace nilas {

/// The reverb's tail: sixteen fixed delay lines, mixed by an orthogonal matrix that turns slowly.
///
/// The matrix is modulated instead of the delays. That spreads every partial by the same fraction
/// of a hertz, so a bass note moves off the network's modes as quickly as a treble note, and it
/// loses no energy to interpolation, however long the decay.
class FeedbackDelayNetwork {
 public:
  static constexpr int kLineCount = 16;
  static constexpr int kPairCount = kLineCount / 2;
  /// The decay is this many times faster at the cutoff than at DC.
  static constexpr float kDecayRateAtCutoff = 1.3f;

  explicit FeedbackDelayNetwork(double sampleRate);
  void reset();
  /// Takes effect with a crossfade over the next chunk.
  void setDecay(float decaySeconds, float cutoffRadiansPerFrame);
  /// Output power over input power in the steady state, well below the cutoff.
  float getPowerGain() const { return powerGain_; }
  int getMaxDelayFrames() const { return lines_.back().delayFrames + maxTapSpacing_; }
  void process(StereoChunk& chunk);

 private:
  struct Line {
    DelayLine delay;
    int delayFrames = 0;
    float inputGain = 0.0f;
    LossFilter filter;
    LossFilter previousFilter;
  };

  /// The angle of each pair of lines, on a circle whose radius normalises the Hadamard transform.
  struct Rotations {
    std::array<float, kPairCount> cosines{};
    std::array<float, kPairCount> sines{};
  };

  void setCutoff(float radiansPerFrame);
  template <typename V>
  void advanceRotations();
  template <typename V>
  void readPair(int pairIndex, const Rotations& start);
  template <typename V>
  void feedBack(int channel, float* samples);

  double sampleRate_;
  int maxTapSpacing_;
  bool isCrossfading_ = false;
  float depthPerNeper_ = 0.0f;
  float powerGain_ = 1.0f;
  float rotationRadiansPerChunk_ = 0.0f;
  std::array<Line, kLineCount> lines_;
  Rotations rotations_;
  /// The filtered and rotated line outputs of the current chunk.
  alignas(32) std::array<std::array<float, kChunkSize>, kLineCount> lineOutputs_{};
};

}  // namespace nilas
