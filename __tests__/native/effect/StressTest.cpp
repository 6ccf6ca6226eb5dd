#include <doctest/doctest.h>

#include <array>
#include <cfenv>
#include <cmath>
#include <limits>
#include <memory>

#include "CallRealtime.h"
#include "EffectHost.h"

namespace nilas::test {
namespace {

constexpr float kInfinity = std::numeric_limits<float>::infinity();
constexpr std::array kInvalidSamples{std::numeric_limits<float>::quiet_NaN(), kInfinity, -kInfinity,
                                     1e30f};

void performRandomGesture(Effect& effect, Random& random) {
  constexpr std::uint8_t kNoteOn = 0x90;
  const auto note = static_cast<std::uint8_t>(drawInteger(random, 0, 7) * 18);
  const int choice = drawInteger(random, 0, 6);
  callRealtime([&] {
    switch (choice) {
      case 0:
        return effect.pressFreeze(FreezeControl::pad);
      case 1:
        return effect.pressFreeze(FreezeControl::pedal);
      case 2:
        return effect.releaseFreeze();
      case 3:
        return effect.clear();
      case 4:
        return effect.undo();
      case 5:
        return effect.handleMidi(kNoteOn, note, 127);
      default:
        return effect.handleMidi(kNoteOn, note, 0);
    }
  });
}

/// Each parameter set gets noise of up to +12 dBFS, a tap and one more gesture. Returns the peak.
float playRandomly(Effect& effect, int parameterSetCount, Random& random) {
  float peak = 0.0f;
  const auto playNoise = [&] {
    const float amplitude = std::exp2(random.drawBetween(-8.0f, 2.0f));
    const int frameCount = drawInteger(random, kLatencySamples, 4 * kLatencySamples);
    peak = std::max(
        peak, measurePeak(processSignal(effect, generateNoise(frameCount, amplitude, random))));
  };
  for (int index = 0; index < parameterSetCount; ++index) {
    setRandomParameters(effect, random);
    tapFreeze(effect);
    playNoise();
    performRandomGesture(effect, random);
    playNoise();
  }
  return peak;
}

void freezeTone(Effect& effect, ToneGenerator& tone) {
  processSignal(effect, tone.generate(0.5));
  tapFreeze(effect);
  processSignal(effect, tone.generate(0.5));
}

void checkCleanHold(Effect& effect, const ToneGenerator& tone) {
  const ToneFit fit = fitTone(processSignal(effect, generateSilence(kSampleRate)).left, tone);
  CHECK(std::abs(fit.levelDb) < 0.1);
  CHECK(fit.residualDb < -50.0);
}

StereoSignal corruptSignal(StereoSignal signal, float invalidSample) {
  for (int frame = 0; frame + 1 < signal.getFrameCount(); frame += 97) {
    signal.left[frame] = signal.right[frame + 1] = invalidSample;
  }
  return signal;
}

TEST_CASE("2,000 random parameter sets with taps stay finite and within full scale") {
  Effect effect;
  Random random;
  CHECK(playRandomly(effect, 2000, random) <= 1.0f);
}

TEST_CASE("random parameter sets stay within full scale at extreme sample rates") {
  for (const double sampleRate : {1234.5, 8000.0, 192000.0, 768000.0}) {
    CAPTURE(sampleRate);
    Effect effect(sampleRate);
    Random random;
    CHECK(playRandomly(effect, 200, random) <= 1.0f);
  }
}

TEST_CASE("invalid input gives finite output in every mode, also during a tap") {
  for (const Mode mode : {Mode::freeze, Mode::smear, Mode::shimmer}) {
    for (const float invalidSample : kInvalidSamples) {
      CAPTURE(mode);
      CAPTURE(invalidSample);
      Effect effect;
      setFullParameters(effect);
      setParameter(effect, ParameterId::mode, static_cast<float>(mode));
      const StereoSignal input = corruptSignal(ToneGenerator(440.0).generate(0.5), invalidSample);
      CHECK(measurePeak(processSignal(effect, input)) <= 1.0f);
      tapFreeze(effect);
      CHECK(measurePeak(processSignal(effect, input)) <= 1.0f);
    }
  }
}

TEST_CASE("invalid input leaves the hold intact") {
  Effect effect;
  setPlainParameters(effect);
  ToneGenerator tone(440.0);
  freezeTone(effect, tone);
  for (const float invalidSample : kInvalidSamples) {
    processSignal(effect, corruptSignal(tone.generate(0.2), invalidSample));
  }
  checkCleanHold(effect, tone);
}

TEST_CASE("a freeze after a tap on invalid input is clean") {
  Effect effect;
  setPlainParameters(effect);
  for (const float invalidSample : kInvalidSamples) {
    processSignal(effect, corruptSignal(ToneGenerator(300.0).generate(0.2), invalidSample));
    tapFreeze(effect);
  }
  ToneGenerator tone(440.0);
  freezeTone(effect, tone);
  checkCleanHold(effect, tone);
}

TEST_CASE("a freeze after 500 rapid taps and clears is clean") {
  Effect effect;
  Random random;
  setPlainParameters(effect);
  for (int gestureIndex = 0; gestureIndex < 500; ++gestureIndex) {
    const double gapSeconds = 0.001 * std::pow(250.0, random.drawBetween(0.0f, 1.0f));
    processSignal(effect, ToneGenerator(random.drawBetween(100.0f, 2000.0f)).generate(gapSeconds));
    if (drawInteger(random, 0, 2) == 0) {
      callRealtime([&] { effect.clear(); });
    } else {
      tapFreeze(effect);
    }
  }
  ToneGenerator tone(440.0);
  freezeTone(effect, tone);
  checkCleanHold(effect, tone);
}

TEST_CASE("a tail that decays to silence does not compute with denormals") {
  constexpr int kBlockCount = 2000;
  for (const Mode mode : {Mode::smear, Mode::shimmer}) {
    for (const float reverbDuringTail : {0.0f, 1.0f}) {
      CAPTURE(mode);
      CAPTURE(reverbDuringTail);
      Effect effect;
      setFullParameters(effect);
      setParameter(effect, ParameterId::mode, static_cast<float>(mode));
      ToneGenerator tone(440.0);
      freezeTone(effect, tone);
      callRealtime([&] { effect.clear(); });
      setParameter(effect, ParameterId::reverb, reverbDuringTail);

      int underflowBlockCount = 0;
      for (int block = 0; block < kBlockCount; ++block) {
        std::feclearexcept(FE_UNDERFLOW);
        processSignal(effect, generateSilence(kHopSize));
        if (std::fetestexcept(FE_UNDERFLOW) != 0) ++underflowBlockCount;
      }
      CHECK(underflowBlockCount < kBlockCount / 100);
    }
  }
}

TEST_CASE("a reset effect renders exactly like a new one") {
  const auto renderAfterReset = [](int priorParameterSetCount) {
    Effect effect;
    Random priorRandom(2);
    playRandomly(effect, priorParameterSetCount, priorRandom);
    callRealtime([&] { effect.reset(); });
    Random random;
    playRandomly(effect, 5, random);
    setFullParameters(effect);
    setParameter(effect, ParameterId::mix, 1.0f);
    return processSignal(effect, generateNoise(kSampleRate, 0.1f, random));
  };
  CHECK((renderAfterReset(50) == renderAfterReset(0)));
}

TEST_CASE("a hold copied on the audio thread sounds the same in another effect") {
  Effect source;
  Effect destination;
  setPlainParameters(destination);
  ToneGenerator tone(440.0);
  freezeTone(source, tone);
  const auto snapshot = std::make_unique<HoldSnapshot>();
  callRealtime([&] {
    source.saveHold(*snapshot);
    destination.restoreHold(*snapshot);
  });
  checkCleanHold(destination, tone);
}

TEST_CASE("the audio thread can read the spectrum of a hold") {
  constexpr int kToneBin = 32;
  Effect effect;
  setPlainParameters(effect);
  ToneGenerator tone(static_cast<double>(kToneBin) * kSampleRate / kFrameSize);
  freezeTone(effect, tone);
  DisplaySpectrum spectrum;
  callRealtime([&] { effect.readSpectrum(spectrum); });
  CHECK(std::abs(spectrum.held[kToneBin] / kToneAmplitude - 1.0f) < 0.05f);
}

// Run by name, to show that RealtimeSanitizer would fail the tests above.
TEST_CASE("allocating on the audio thread" * doctest::skip()) {
  Effect effect;
  callRealtime([&] { effect.prepare(44100.0); });
}

}  // namespace
}  // namespace nilas::test
