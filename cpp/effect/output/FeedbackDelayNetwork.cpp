#include "effect/output/FeedbackDelayNetwork.h"

#include <cmath>
#include <numbers>

#include "effect/output/PrimeDelay.h"
#include "effect/output/Ramp.h"

namespace nilas {
namespace {

constexpr int kLineCount = FeedbackDelayNetwork::kLineCount;
constexpr int kPairCount = FeedbackDelayNetwork::kPairCount;

/// The short lines make a small room, and the long ones give a long tail its density of modes.
constexpr std::array<double, kLineCount> kDelaySeconds{
    0.0113, 0.0149, 0.0191, 0.0239, 0.0293, 0.0359, 0.0431, 0.0523,
    0.0631, 0.0757, 0.0907, 0.1087, 0.1297, 0.1543, 0.1831, 0.2179};

/// Each line's tap spacing as a phase at the cutoff. Long and short lines alike cover the range
/// evenly, so their combs add up to a flat shelf at every Size.
constexpr std::array<float, kLineCount> kTapSpacingRadians{1.24f, 0.31f, 1.11f, 0.06f, 0.98f, 0.45f,
                                                           0.19f, 0.85f, 0.58f, 0.09f, 0.72f, 0.36f,
                                                           0.49f, 0.23f, 0.28f, 0.03f};
/// Enough for a cutoff of 1 kHz.
constexpr double kMaxTapSpacingSeconds = 0.0002;

/// The RMS bandwidth that a steady partial acquires: a third of the smallest audible change of
/// frequency, and wide enough that a note never rests in a null.
constexpr double kSpreadHz = 0.3;
/// Rotation rates with an RMS of 1 and no simple ratios, so the modulation does not repeat.
constexpr std::array<float, kPairCount> kRelativeRotationRates{1.171f, 0.613f, 1.447f, 0.857f,
                                                               0.331f, 1.303f, 0.727f, 1.019f};

/// Normalises the Hadamard transform: 1 / sqrt(kPairCount).
constexpr double kHadamardScale = std::numbers::sqrt2 / 4.0;

template <int kStride, typename V>
NILAS_INLINE inline void applyButterflies(std::array<V, kPairCount>& values) {
  for (int start = 0; start < kPairCount; start += 2 * kStride) {
    for (int index = start; index < start + kStride; ++index) {
      const V difference = values[index] - values[index + kStride];
      values[index] += values[index + kStride];
      values[index + kStride] = difference;
    }
  }
}

template <typename V>
NILAS_INLINE inline void applyHadamard(std::array<V, kPairCount>& values) {
  applyButterflies<1>(values);
  applyButterflies<2>(values);
  applyButterflies<4>(values);
}

}  // namespace

FeedbackDelayNetwork::FeedbackDelayNetwork(double sampleRate)
    : sampleRate_(sampleRate),
      maxTapSpacing_(static_cast<int>(std::ceil(kMaxTapSpacingSeconds * sampleRate))) {
  int minDelayFrames = kChunkSize;
  for (int index = 0; index < kLineCount; ++index) {
    Line& line = lines_[index];
    line.delayFrames = findPrimeDelayFrames(kDelaySeconds[index], sampleRate, minDelayFrames);
    line.delay.prepare(line.delayFrames + maxTapSpacing_);
    minDelayFrames = line.delayFrames + 1;

    // In equilibrium, the first-pass power at a time t is proportional to the number of lines
    // longer than t. Feeding the lines likewise makes the envelope exponential from its start.
    const int gapIndex = std::max(index, 1);
    const double gapSeconds = kDelaySeconds[gapIndex] - kDelaySeconds[gapIndex - 1];
    line.inputGain = static_cast<float>(std::sqrt(gapSeconds * (kLineCount - index)));
  }
  reset();
}

void FeedbackDelayNetwork::reset() {
  for (Line& line : lines_) {
    line.delay.reset();
    line.filter = {};
  }
  for (int index = 0; index < kPairCount; ++index) {
    rotations_.cosines[index] = static_cast<float>(kHadamardScale * std::cos(index + 1.0));
    rotations_.sines[index] = static_cast<float>(kHadamardScale * std::sin(index + 1.0));
  }
}

void FeedbackDelayNetwork::setCutoff(float radiansPerFrame) {
  // A filter's power response is gain^2 * (1 - depth * sin^2(tapSpacing * radiansPerFrame / 2)).
  float totalFrames = 0.0f;
  float weightedSquaredSines = 0.0f;
  for (int index = 0; index < kLineCount; ++index) {
    Line& line = lines_[index];
    const int tapSpacing = 1 + static_cast<int>(kTapSpacingRadians[index] / radiansPerFrame);
    line.filter.tapSpacing = std::min(tapSpacing, maxTapSpacing_);
    const float sine =
        std::sin(0.5f * static_cast<float>(line.filter.tapSpacing) * radiansPerFrame);
    totalFrames += static_cast<float>(line.delayFrames);
    weightedSquaredSines += static_cast<float>(line.delayFrames) * sine * sine;
  }
  depthPerNeper_ = 2.0f * (kDecayRateAtCutoff - 1.0f) * totalFrames / weightedSquaredSines;
}

void FeedbackDelayNetwork::setDecay(float decaySeconds, float cutoffRadiansPerFrame) {
  for (Line& line : lines_) line.previousFilter = line.filter;
  isCrossfading_ = true;
  setCutoff(cutoffRadiansPerFrame);

  constexpr float kNepersIn60Db = 3.0f * std::numbers::ln10_v<float>;
  const float nepersPerFrame = kNepersIn60Db / (decaySeconds * static_cast<float>(sampleRate_));
  float firstPassPower = 0.0f;
  float meanLoss = 0.0f;
  for (Line& line : lines_) {
    const float nepers = nepersPerFrame * static_cast<float>(line.delayFrames);
    const float gain = std::exp(-nepers);
    const float depth = std::min(1.0f, depthPerNeper_ * nepers);
    line.filter.olderGain = 0.5f * gain * (1.0f - std::sqrt(1.0f - depth));
    line.filter.newerGain = gain - line.filter.olderGain;
    firstPassPower += line.inputGain * line.inputGain * gain * gain;
    meanLoss += (1.0f - gain * gain) / kLineCount;
  }

  // The signal makes 1 / meanLoss passes on average. Each one adds power and frequency variance.
  powerGain_ = firstPassPower / (meanLoss * kLineCount);
  const double rotationHz = kSpreadHz * std::sqrt(meanLoss);
  rotationRadiansPerChunk_ =
      static_cast<float>(2.0 * std::numbers::pi * rotationHz * kChunkSize / sampleRate_);
}

template <typename V>
NILAS_INLINE inline void FeedbackDelayNetwork::advanceRotations() {
  for (int index = 0; index < kPairCount; index += simd::kLaneCount<V>) {
    // A small step along the tangent, then one Newton step back to the circle.
    const V step = rotationRadiansPerChunk_ * simd::load<V>(&kRelativeRotationRates[index]);
    const V startCosine = simd::load<V>(&rotations_.cosines[index]);
    const V startSine = simd::load<V>(&rotations_.sines[index]);
    const V cosine = startCosine - step * startSine;
    const V sine = startSine + step * startCosine;
    const V correction = 1.5f - 0.5f * kPairCount * (cosine * cosine + sine * sine);
    simd::store(&rotations_.cosines[index], cosine * correction);
    simd::store(&rotations_.sines[index], sine * correction);
  }
}

/// Filters two neighbouring lines and rotates them into each other, into `lineOutputs_`.
template <typename V>
NILAS_INLINE inline void FeedbackDelayNetwork::readPair(int pairIndex, const Rotations& start) {
  const int evenIndex = 2 * pairIndex;
  const Line& even = lines_[evenIndex];
  const Line& odd = lines_[evenIndex + 1];
  float* evenOutput = lineOutputs_[evenIndex].data();
  float* oddOutput = lineOutputs_[evenIndex + 1].data();
  VectorRamp<V> cosines(start.cosines[pairIndex], rotations_.cosines[pairIndex]);
  VectorRamp<V> sines(start.sines[pairIndex], rotations_.sines[pairIndex]);
  const auto storeRotated = [&](int frame, V evenValue, V oddValue) NILAS_INLINE {
    const V cosine = cosines.takeNext();
    const V sine = sines.takeNext();
    simd::store(evenOutput + frame, cosine * evenValue - sine * oddValue);
    simd::store(oddOutput + frame, sine * evenValue + cosine * oddValue);
  };

  const LossFilterReader<V> evenReader(even.filter, even.delay, even.delayFrames);
  const LossFilterReader<V> oddReader(odd.filter, odd.delay, odd.delayFrames);
  if (!isCrossfading_) {
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      storeRotated(frame, evenReader.read(frame), oddReader.read(frame));
    }
    return;
  }

  const LossFilterReader<V> previousEven(even.previousFilter, even.delay, even.delayFrames);
  const LossFilterReader<V> previousOdd(odd.previousFilter, odd.delay, odd.delayFrames);
  VectorRamp<V> crossfade(0.0f, 1.0f);
  for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
    const V fadeIn = crossfade.takeNext();
    const V fadeOut = 1.0f - fadeIn;
    storeRotated(frame, fadeIn * evenReader.read(frame) + fadeOut * previousEven.read(frame),
                 fadeIn * oddReader.read(frame) + fadeOut * previousOdd.read(frame));
  }
}

/// Mixes every second line from `channel` on, adds `samples` and writes the result back to those
/// lines. One row of the mix replaces `samples` as the channel's output.
template <typename V>
NILAS_INLINE inline void FeedbackDelayNetwork::feedBack(int channel, float* samples) {
  const auto* const sources = &lineOutputs_[channel];
  std::array<float*, kPairCount> destinations;
  std::array<V, kPairCount> inputGains;
  for (int row = 0; row < kPairCount; ++row) {
    Line& line = lines_[2 * row + channel];
    destinations[row] = line.delay.getWritePointer();
    inputGains[row] = simd::broadcast<V>(line.inputGain);
  }
  const bool isLeft = channel == 0;

  for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
    std::array<V, kPairCount> mixed;
    for (std::size_t row = 0; row < kPairCount; ++row) {
      mixed[row] = simd::load<V>(&sources[2 * row][frame]);
    }
    applyHadamard(mixed);
    const V input = simd::load<V>(samples + frame);
    for (int row = 0; row < kPairCount; ++row) {
      simd::store(destinations[row] + frame, mixed[row] + inputGains[row] * input);
    }
    // Different rows weight the pairs with different signs, which decorrelates the channels.
    simd::store(samples + frame, isLeft ? mixed[kPairCount - 1] : mixed[kPairCount - 2]);
  }
}

void FeedbackDelayNetwork::process(StereoChunk& chunk) {
  const Rotations startRotations = rotations_;
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    advanceRotations<V>();
    for (int pairIndex = 0; pairIndex < kPairCount; ++pairIndex) {
      readPair<V>(pairIndex, startRotations);
    }
    feedBack<V>(0, chunk.left.data());
    feedBack<V>(1, chunk.right.data());
  });
  for (Line& line : lines_) line.delay.advance();
  isCrossfading_ = false;
}

}  // namespace nilas
