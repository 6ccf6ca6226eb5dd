#include "effect/synthesis/Synthesizer.h"

#include <algorithm>
#include <cmath>

#include "effect/analysis/HannLobe.h"
#include "effect/dsp/ForEachInterleaved.h"

namespace nilas {
namespace {

/// A lobe's error appears as sidebands a multiple of the hop rate away. Over four bins, the
/// Gaussian of this sharpness keeps them under −71 dB, where the Hann window's own lobe gives −60
/// dB.
constexpr float kLobeSharpness = 0.84f;

}  // namespace

Synthesizer::Synthesizer(double sampleRate)
    : stepPerHz_(VoiceClock::getStepPerHz(sampleRate)),
      binsPerHz_(static_cast<float>(kFrameSize / sampleRate)),
      highestFrequencyHz_(getHighestFrequencyHz(sampleRate)) {
  for (int step = 0; step < kLobeStepCount; ++step) {
    const float centerBin = static_cast<float>(step) / kLobeStepCount;
    const HannLobe<kLobeWidth> window(centerBin);
    float response = 0.0f;
    for (int index = 0; index < kLobeWidth; ++index) {
      const float distance = static_cast<float>(window.firstBin + index) - centerBin;
      const float weight = std::exp(-kLobeSharpness * distance * distance);
      lobes_[step][index] = simd::broadcast<simd::Float4>(weight);
      response += weight * window.weights[index];
    }
    for (auto& weight : lobes_[step]) weight *= kHannLobePower / response;
  }
}

void Synthesizer::reset() {
  spectrum_.clear();
  leftSum_.fill(0.0f);
  rightSum_.fill(0.0f);
  readIndex_ = 0;
}

void Synthesizer::addVoice(const PartialSet& partials, const PartialModulation& modulation,
                           const Voice& voice, std::span<const float> toneGains) {
  const auto totalCount = static_cast<int>(toneGains.size());
  for (int beginIndex = 0; beginIndex < totalCount; beginIndex += kBatchSize) {
    const int count = std::min(kBatchSize, totalCount - beginIndex);
    transposeBatch(partials, modulation, voice, beginIndex, toneGains.subspan(beginIndex, count));
    if (partials.holdsBins) {
      addBatchAsBins(count, &partials.bin[beginIndex], voice.ratio);
    } else {
      addBatchAsLobes(count);
    }
  }
}

void Synthesizer::transposeBatch(const PartialSet& partials, const PartialModulation& modulation,
                                 const Voice& voice, int beginIndex,
                                 std::span<const float> toneGains) {
  simd::vectorize([&, voice, beginIndex, toneGains]<typename V>() NILAS_INLINE {
    const V limitHz = simd::broadcast<V>(getSourceLimitHz(highestFrequencyHz_, voice.ratio));
    const float stepPerHz = stepPerHz_;
    const float positionsPerHz = voice.ratio * binsPerHz_ * kLobeStepCount;
    for (int offset = 0; offset < std::ssize(toneGains); offset += simd::kLaneCount<V>) {
      const int index = beginIndex + offset;
      const V sourceHz = simd::min(simd::load<V>(&partials.frequencyHz[index]), limitHz);
      const V gain = voice.computeGain(simd::load<V>(&partials.startSeconds[index])) *
                     simd::load<V>(&modulation.gain[index]) * simd::load<V>(&toneGains[offset]);
      const V turns = voice.clock.computeTurns(sourceHz * stepPerHz,
                                               simd::load<V>(&modulation.offsetTurns[index]));
      const auto phasor = simd::computePhasor(turns).scale(gain);
      partials.amplitudes.load<V>(index)
          .rotate(phasor, phasor)
          .storeBins(&batchAmplitudes_[offset]);
      simd::store(&batchPositions_[offset], simd::roundToInt(sourceHz * positionsPerHz));
    }
  });
}

void Synthesizer::addBatchAsLobes(int count) {
  simd::vectorize([this, count]<typename V>() NILAS_INLINE {
    forEachInterleaved(count, [this](int index) NILAS_INLINE {
      constexpr int kBinsPerVector = simd::kLaneCount<V> / simd::kLaneCount<StereoBin>;
      const std::uint32_t position = batchPositions_[index];
      const V amplitude = simd::broadcastGroup<V>(batchAmplitudes_[index]);
      const Lobe& lobe = lobes_[position % kLobeStepCount];
      StereoBin* bins = spectrum_.data() + position / kLobeStepCount - 1;
      for (int tap = 0; tap < kLobeWidth; tap += kBinsPerVector) {
        simd::store(bins + tap, simd::load<V>(bins + tap) + simd::load<V>(&lobe[tap]) * amplitude);
      }
    });
  });
}

/// Each bin moves as far as its partial does, to the nearest bin, so lobes keep their shape.
void Synthesizer::addBatchAsBins(int count, const float* sourceBins, float ratio) {
  const float shiftPerPosition = (1.0f - 1.0f / ratio) / kLobeStepCount;
  simd::vectorize([=, this]<typename V>() NILAS_INLINE {
    std::array<std::int32_t, kBatchSize> targetBins;
    for (int index = 0; index < count; index += simd::kLaneCount<V>) {
      const V position =
          __builtin_convertvector(simd::load<simd::IntOf<V>>(&batchPositions_[index]), V);
      const V bin = simd::load<V>(sourceBins + index);
      // Bins that leave the spectrum land in its padding.
      const V target = simd::clamp(bin + position * shiftPerPosition, -2.0f, kUsedBinCount);
      simd::store(&targetBins[index], simd::roundToInt(target));
    }
    for (int index = 0; index < count; ++index)
      spectrum_[targetBins[index]] += batchAmplitudes_[index];
  });
}

void Synthesizer::finishFrame() {
  // A real signal's spectrum is mirrored at 0 Hz, so what a low lobe puts below it folds back.
  const StereoBin conjugate{1.0f, -1.0f, 1.0f, -1.0f};
  spectrum_[1] += spectrum_[-1] * conjugate;
  spectrum_[0] += spectrum_[0] * conjugate;
  spectrum_[-1] = StereoBin{};
  fft_.overlapAdd(spectrum_.data(), leftSum_.data(), rightSum_.data(), readIndex_);
}

void Synthesizer::readChunk(StereoChunk& chunk) {
  simd::vectorize([&chunk, left = &leftSum_[readIndex_],
                   right = &rightSum_[readIndex_]]<typename V>() NILAS_INLINE {
    for (int index = 0; index < kChunkSize; index += simd::kLaneCount<V>) {
      simd::store(&chunk.left[index], simd::load<V>(left + index));
      simd::store(&chunk.right[index], simd::load<V>(right + index));
      simd::store(left + index, V{});
      simd::store(right + index, V{});
    }
  });
  readIndex_ = (readIndex_ + kChunkSize) % kFrameSize;
}

}  // namespace nilas
