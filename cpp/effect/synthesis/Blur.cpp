#include "effect/synthesis/Blur.h"

#include "effect/analysis/HannLobe.h"
#include "effect/dsp/Random.h"

namespace nilas {
namespace {

/// One frame's length, over which overlap-add crossfades anyway.
constexpr int kChangingUpdateHopCount = kFrameSize / kHopSize;
/// Under a steady hold only Motion and Shimmer's swells move the noise, by 1.5 dB at most in this
/// time.
constexpr int kSteadyUpdateHopCount = 2 * kChangingUpdateHopCount;
/// Frames with unrelated phases add in power, so a noise bin needs 6 times a sinusoid's power. Its
/// random factor, with both parts uniform within ±0.5, has a power of 1 / 6.
constexpr float kNoisePowerGain = 6.0f * 6.0f;

}  // namespace

Blur::Blur(double sampleRate, std::uint32_t seed)
    : seed_(seed),
      binsPerHz_(static_cast<float>(kFrameSize / sampleRate)),
      highestFrequencyHz_(getHighestFrequencyHz(sampleRate)) {
  for (int bin = 0; bin < kUsedBinCount; bin += 4) {
    const simd::Float4 bins = simd::getLaneIndices<simd::Float4>() + static_cast<float>(bin);
    simd::store(&binOctaves_[bin], convertToOctave(bins / binsPerHz_));
  }
  reset();
}

void Blur::reset() {
  hopsUntilUpdate_ = 0;
  Random random(seed_);
  for (std::uint32_t& bits : randomBits_) bits = random.drawBits() | 1U;
}

void Blur::markSourcesChanging() {
  hopsUntilUpdate_ = std::min(hopsUntilUpdate_, kChangingUpdateHopCount);
}

void Blur::advance(std::span<const VoicedPartials> sources, float amount, const Motion& motion,
                   const Tone& tone) {
  if (--hopsUntilUpdate_ > 0) return;
  hopsUntilUpdate_ = kSteadyUpdateHopCount;
  width_ = 1.0f + amount * kMaxExtraWidth;
  // At 1 the kernel is flat. A flat kernel at 0.02 would already turn half of a chord into noise.
  tonalShare_ = 1.0f / (1.0f + amount * amount * kMaxExtraWidth);
  if (width_ == 1.0f) return;

  power_.clear();
  for (const VoicedPartials& source : sources) {
    for (const Voice& voice : source.voices) addPower(source.partials, voice);
  }
  accumulatePower();
  computeNoiseAmplitudes(motion, tone);
}

void Blur::addPower(const PartialSet& partials, const Voice& voice) {
  simd::vectorize([&, voice]<typename V>() NILAS_INLINE {
    constexpr int kLanes = simd::kLaneCount<V>;
    const float limitHz = highestFrequencyHz_ / voice.ratio;
    const float binsPerHz = binsPerHz_ * voice.ratio;
    const float powerScale = partials.holdsBins ? 1.0f / kHannLobePower : 1.0f;
    for (int index = 0; index < partials.count; index += kLanes) {
      if (partials.frequencyHz[index] >= limitHz) break;
      const V frequencyHz = simd::clamp(simd::load<V>(&partials.frequencyHz[index]), 0.0f, limitHz);
      const V gain = voice.computeGain(simd::load<V>(&partials.startSeconds[index]));
      const StereoLanes<V> lanes = partials.amplitudes.load<V>(index);
      const V cross = lanes.leftReal * lanes.rightReal + lanes.leftImaginary * lanes.rightImaginary;
      std::array<simd::Float4, kLanes> powers;
      StereoLanes<V>{lanes.getLeftPower(), lanes.getRightPower(), cross, V{}}
          .scale(frequencyHz < limitHz ? gain * gain * powerScale : V{})
          .storeBins(powers.data());

      // Sharing the power between the two nearest bins keeps narrow noise centred on the partial.
      const V position = frequencyHz * binsPerHz;
      const auto bins = __builtin_convertvector(position, simd::IntOf<V>);
      const V fractions = position - __builtin_convertvector(bins, V);
      for (int lane = 0; lane < kLanes; ++lane) {
        const simd::Float4 upperShare = powers[lane] * fractions[lane];
        power_[bins[lane]] += powers[lane] - upperShare;
        power_[bins[lane] + 1] += upperShare;
      }
    }
  });
}

/// Turns the power into running sums, so that any width costs one subtraction for each bin. They
/// run from the treble down, so that quiet highs are not lost in the rounding of loud lows. Both
/// ends are mirrored, which keeps the energy that would spread past them.
void Blur::accumulatePower() {
  for (int offset = 0; offset < kPadding; ++offset) {
    power_[-1 - offset] = power_[offset];
    power_[kUsedBinCount + offset] = power_[kUsedBinCount - 1 - offset];
  }
  simd::Float4 sum{};
  for (int bin = kUsedBinCount + kPadding - 1; bin >= -kPadding; --bin) {
    sum += power_[bin];
    power_[bin] = sum;
  }
}

void Blur::computeNoiseAmplitudes(const Motion& motion, const Tone& tone) {
  simd::vectorize([this, motion, tone]<typename V>() NILAS_INLINE {
    constexpr int kLanes = simd::kLaneCount<V>;
    const float halfWidth = (width_ - 1.0f) / 2.0f;
    const int radius = static_cast<int>(halfWidth);
    const float edgeWeight = halfWidth - static_cast<float>(radius);
    const float powerScale = kNoisePowerGain * (1.0f - tonalShare_) / width_;
    const float binWidthHz = 1.0f / binsPerHz_;

    for (int bin = 0; bin < kUsedBinCount; bin += kLanes) {
      std::array<simd::Float4, kLanes> blurred;
      for (int lane = 0; lane < kLanes; ++lane) {
        const simd::Float4* sums = &power_[bin + lane];
        const simd::Float4 inner = sums[-radius] - sums[radius + 1];
        const simd::Float4 outer = sums[-radius - 1] - sums[radius + 2];
        blurred[lane] = inner + edgeWeight * (outer - inner);
      }
      const auto [leftPower, rightPower, crossPower, unused] =
          StereoLanes<V>::loadBins(blurred.data());
      const V left = simd::sqrt(simd::max(leftPower, V{}));
      const V right = simd::sqrt(simd::max(rightPower, V{}));

      // Turning the channels apart by the angle whose cosine is their correlation keeps the width.
      const V correlation = simd::clamp(crossPower / (left * right + 1e-30f), -1.0f, 1.0f);
      const V frequencyHz = (simd::getLaneIndices<V>() + static_cast<float>(bin)) * binWidthHz;
      const V octave = simd::load<V>(&binOctaves_[bin]);
      const V breathing = motion.computeModulation(frequencyHz, octave).gain;
      const V halfPowerGain =
          tone.computePowerGain(frequencyHz, octave) * breathing * breathing * (0.5f * powerScale);
      const V cosine = simd::sqrt(halfPowerGain * (1.0f + correlation));
      const V sine = simd::sqrt(halfPowerGain * (1.0f - correlation));
      noiseAmplitudes_.store<V>(bin, {left * cosine, left * sine, right * cosine, -right * sine});
    }
  });
}

void Blur::writeNoise(PaddedBins<StereoBin>& spectrum) {
  if (width_ == 1.0f) {
    spectrum.clear();
    return;
  }
  simd::vectorize([this, bins = spectrum.data()]<typename V>() NILAS_INLINE {
    using Bits = simd::UnsignedOf<V>;
    // Bin n always draws from stream n mod 8, so every instruction set makes the same noise.
    std::array<std::uint32_t, simd::kMaxLaneCount> streams = randomBits_;
    for (int firstBin = 0; firstBin < kUsedBinCount; firstBin += simd::kMaxLaneCount) {
      for (int stream = 0; stream < simd::kMaxLaneCount; stream += simd::kLaneCount<V>) {
        const Bits bits = advanceRandomBits(simd::load<Bits>(&streams[stream]));
        simd::store(&streams[stream], bits);
        const simd::Phasor<V> phasor{simd::convertToTurns<V>(bits),
                                     simd::convertToTurns<V>(bits << 16)};
        // The lowest bit becomes a sign that picks the leading channel.
        const auto flipSign = [&](V vector) NILAS_INLINE {
          return reinterpret_cast<V>(reinterpret_cast<Bits>(vector) ^ (bits << 31));
        };
        StereoLanes<V> lanes = noiseAmplitudes_.load<V>(firstBin + stream);
        lanes.leftImaginary = flipSign(lanes.leftImaginary);
        lanes.rightImaginary = flipSign(lanes.rightImaginary);
        lanes.rotate(phasor, phasor).storeBins(bins + firstBin + stream);
      }
    }
    randomBits_ = streams;
  });
}

}  // namespace nilas
