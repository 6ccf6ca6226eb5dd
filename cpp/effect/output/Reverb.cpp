#include "effect/output/Reverb.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "effect/output/ChunkKernels.h"

namespace nilas {
namespace {

constexpr double kAmountRampSeconds = 0.05;
/// Slow against the longest line, whose content was scaled for the Size at which it was written.
constexpr double kDecayRampSeconds = 0.5;

/// At Reverb 1 the direct signal stays at -9 dB. A capture is then heard at once while a 60 s tail
/// builds up, and a held note keeps a steady core.
constexpr float kMaxCrossfadeRadians = 1.2f;

/// The faster decay at Damp's cutoff and the input lowpass together take 3 dB.
constexpr float kLowpassPowerAtCutoff = 0.5f * FeedbackDelayNetwork::kDecayRateAtCutoff;

/// -160 dBFS.
constexpr float kSilenceThreshold = 1e-8f;

}  // namespace

Reverb::Reverb(double sampleRate)
    : sampleRate_(static_cast<float>(sampleRate)), diffuser_(sampleRate), network_(sampleRate) {
  leveler_.prepare(sampleRate);
  size_.prepare(kDecayRampSeconds, sampleRate);
  damp_.prepare(kDecayRampSeconds, sampleRate);
  amount_.prepare(kAmountRampSeconds, sampleRate);
  sendGate_.prepare(kAmountRampSeconds, sampleRate);
  reset();
}

void Reverb::reset() {
  lowpass_.reset();
  diffuser_.reset();
  network_.reset();
  leveler_.reset();
  for (ChunkRamp* ramp :
       {&size_, &damp_, &amount_, &sendGate_, &sendGain_, &directGain_, &tailGain_}) {
    ramp->reset();
  }
  isFirstChunk_ = true;
  remainingTailFrames_ = 0;
}

void Reverb::process(StereoChunk& wet, const Parameters& parameters) {
  updateDecay(parameters);
  updateGains(parameters.get(ParameterId::reverb));
  isFirstChunk_ = false;

  const bool wasIdle = remainingTailFrames_ <= 0;
  if (wasIdle && (sendGate_.isConstantAt(0.0f) || findPeak(wet) <= kSilenceThreshold)) return;

  lowpass_.process(wet, sendGain_, tail_);
  diffuser_.process(tail_);
  leveler_.measureInput(tail_);
  network_.process(tail_);
  leveler_.measureTail(tail_);
  mixTail(wet);

  const bool isSounding =
      wasIdle || leveler_.getSignalPower() > kSilenceThreshold * kSilenceThreshold;
  remainingTailFrames_ =
      isSounding ? network_.getMaxDelayFrames() : remainingTailFrames_ - kChunkSize;
}

void Reverb::updateDecay(const Parameters& parameters) {
  size_.advance(parameters.get(ParameterId::size));
  damp_.advance(parameters.get(ParameterId::damp));
  if (!isFirstChunk_ && !size_.isMoving() && !damp_.isMoving()) return;

  Parameters smoothed = parameters;
  smoothed.set(ParameterId::size, size_.getEnd());
  smoothed.set(ParameterId::damp, damp_.getEnd());
  const float cutoffCyclesPerFrame =
      std::min(0.5f, smoothed.getMapped(ParameterId::damp) / sampleRate_);
  const float cutoffRadiansPerFrame = 2.0f * std::numbers::pi_v<float> * cutoffCyclesPerFrame;
  lowpass_.configure(cutoffRadiansPerFrame, kLowpassPowerAtCutoff);
  const float decaySeconds = smoothed.getMapped(ParameterId::size);
  network_.setDecay(decaySeconds, cutoffRadiansPerFrame);
  leveler_.setDecay(decaySeconds, network_.getPowerGain());
  // Normalising the send rather than the tail lets a ringing tail keep its level when Size moves.
  unitySendGain_ = 1.0f / std::sqrt(Diffuser::kPowerGain * network_.getPowerGain());
}

void Reverb::updateGains(float amount) {
  amount_.advance(amount);
  sendGate_.advance(amount > 0.0f ? 1.0f : 0.0f);
  if (isFirstChunk_ || amount_.isMoving()) {
    directAmount_ = std::cos(kMaxCrossfadeRadians * amount_.getEnd());
    tailAmount_ = std::sin(kMaxCrossfadeRadians * amount_.getEnd());
  }
  sendGain_.advance(unitySendGain_ * sendGate_.getEnd());
  directGain_.advance(directAmount_);
  tailGain_.advance(tailAmount_ * leveler_.getGain());
}

void Reverb::mixTail(StereoChunk& wet) const {
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    VectorRamp<V> directGains(directGain_);
    VectorRamp<V> tailGains(tailGain_);
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      const V directGain = directGains.takeNext();
      const V tailGain = tailGains.takeNext();
      const V left = directGain * simd::load<V>(&wet.left[frame]) +
                     tailGain * simd::load<V>(&tail_.left[frame]);
      const V right = directGain * simd::load<V>(&wet.right[frame]) +
                      tailGain * simd::load<V>(&tail_.right[frame]);
      simd::store(&wet.left[frame], left);
      simd::store(&wet.right[frame], right);
    }
  });
}

}  // namespace nilas
