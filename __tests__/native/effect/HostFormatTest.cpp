#include <doctest/doctest.h>

#include <algorithm>
#include <array>
#include <cmath>

#include "CallRealtime.h"
#include "EffectHost.h"

namespace nilas::test {
namespace {

constexpr std::array kSampleRates{1234.5,   8000.0,   11025.0,  16000.0, 22050.0, 32000.0,
                                  44100.0,  45678.9,  48000.0,  88200.0, 96000.0, 176400.0,
                                  192000.0, 352800.0, 384000.0, 768000.0};
constexpr std::array kModes{Mode::freeze, Mode::smear, Mode::shimmer};

/// A tone that is well inside the analysis range and clear of both cuts at every rate.
ToneGenerator createTone(double sampleRate) {
  return ToneGenerator(std::min(sampleRate / 7.3, 3000.0), sampleRate);
}

/// Plays `tone` for `seconds`, and presses Freeze a second before the end.
void playAndPressFreeze(Effect& effect, ToneGenerator& tone, double seconds) {
  processSignal(effect, tone.generate(seconds - 1.0));
  callRealtime([&] { effect.pressFreeze(FreezeControl::pedal); });
  processSignal(effect, tone.generate(1.0));
}

/// Three passages of noise, with a tap and a change of Size after each.
std::vector<StereoSignal> renderPassages(Mode mode, int passageFrames,
                                         const std::function<int()>& getBlockSize) {
  Effect effect;
  Random random;
  setFullParameters(effect);
  setParameter(effect, ParameterId::mode, static_cast<float>(mode));
  std::vector<StereoSignal> outputs;
  for (const float size : {0.1f, 0.9f, 0.5f}) {
    outputs.push_back(
        processBlocks(effect, generateNoise(passageFrames, 0.9f, random), getBlockSize));
    tapFreeze(effect);
    setParameter(effect, ParameterId::size, size);
  }
  return outputs;
}

TEST_CASE("an impulse is exactly 2048 samples late at every sample rate") {
  for (const double sampleRate : kSampleRates) {
    CAPTURE(sampleRate);
    Effect effect(sampleRate);
    StereoSignal input = generateSilence(2 * kLatencySamples);
    StereoSignal expected = input;
    input.left[0] = expected.left[kLatencySamples] = 1.0f;
    CHECK((processSignal(effect, input) == expected));
  }
}

TEST_CASE("every mode holds a sound within full scale at every sample rate") {
  for (const double sampleRate : kSampleRates) {
    for (const Mode mode : kModes) {
      CAPTURE(sampleRate);
      CAPTURE(mode);
      Effect effect(sampleRate);
      setFullParameters(effect);
      setParameter(effect, ParameterId::mode, static_cast<float>(mode));
      setParameter(effect, ParameterId::autoFreeze, 1.0f);
      setParameter(effect, ParameterId::mix, 1.0f);
      ToneGenerator tone = createTone(sampleRate);
      playAndPressFreeze(effect, tone, 3.0);

      const float peak =
          measurePeak(processSignal(effect, generateSilence(static_cast<int>(5 * sampleRate))));
      CHECK(peak > 0.1f * kToneAmplitude);
      CHECK(peak <= 1.0f);
    }
  }
}

TEST_CASE("a frozen tone has the same level at every sample rate") {
  for (const double sampleRate : kSampleRates) {
    CAPTURE(sampleRate);
    Effect effect(sampleRate);
    setPlainParameters(effect);
    ToneGenerator tone = createTone(sampleRate);
    const double settlingSeconds = 8 * kFrameSize / sampleRate;
    playAndPressFreeze(effect, tone, 1.5 + settlingSeconds);

    const StereoSignal hold = processSignal(effect, generateSilence(16 * kFrameSize));
    CHECK(std::abs(fitTone(hold.left, tone).levelDb) < 0.1);
  }
}

TEST_CASE("every fixed block size gives identical output") {
  constexpr int kPassageFrames = 40001;
  for (const Mode mode : kModes) {
    const auto expected = renderPassages(mode, kPassageFrames, [] { return 128; });
    for (const int blockSize : {1, 37, 511, 512, 513, 2047, 2048, 2049, 32768}) {
      CAPTURE(mode);
      CAPTURE(blockSize);
      CHECK((renderPassages(mode, kPassageFrames, [=] { return blockSize; }) == expected));
    }
  }
}

TEST_CASE("10,000 random block sizes, empty blocks included, give identical output") {
  constexpr int kPassageFrames = 700001;
  Random random;
  int blockCount = 0;
  const auto drawBlockSize = [&] {
    ++blockCount;
    return drawInteger(random, 0, 1 << drawInteger(random, 0, 11));
  };
  const auto expected = renderPassages(Mode::shimmer, kPassageFrames, [] { return 128; });
  CHECK((renderPassages(Mode::shimmer, kPassageFrames, drawBlockSize) == expected));
  CHECK(blockCount >= 10000);
}

}  // namespace
}  // namespace nilas::test
