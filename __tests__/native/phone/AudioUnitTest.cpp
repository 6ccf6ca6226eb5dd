#define DOCTEST_CONFIG_IMPLEMENT_WITH_MAIN
#include <doctest/doctest.h>

#include <array>
#include <cmath>
#include <memory>
#include <vector>

#include "auv3/ParameterAddress.h"
#include "auv3/RenderCycle.h"
#include "auv3/StateLoading.h"
#include "common/generated/FactoryPresets.h"

namespace nilas {
namespace {

constexpr int kFrameCount = 16384;
constexpr int kEventFrame = 9001;
/// Beyond 32 bits, as a host's sample clock is after a day.
constexpr std::int64_t kStartTime = 5'000'000'000;
constexpr std::array<std::uint8_t, 3> kSustainDown{0xB0, 64, 127};

constexpr std::uint64_t getAddress(ParameterId id) {
  return static_cast<std::uint64_t>(id);
}

/// An effect and one block of a tone, which it processes in place.
struct Track {
  Track() {
    for (int frame = 0; frame < kFrameCount; ++frame) {
      samples[frame] = static_cast<float>(0.1 * std::sin(0.06 * frame));
    }
  }

  std::unique_ptr<HostedEffect> effect = std::make_unique<HostedEffect>(48000.0);
  std::vector<float> samples = std::vector<float>(kFrameCount);
  AudioBlock block{samples.data(), samples.data(), samples.data(), samples.data(), kFrameCount};
  RenderCycle cycle{*effect, block, kStartTime};
};

std::vector<float> renderWithMixChangeAt(int frame) {
  Track track;
  if (frame > 0) track.effect->process(track.block.getRange(0, frame));
  track.effect->setParameter(ParameterId::mix, 1.0f);
  track.effect->process(track.block.getRange(frame, kFrameCount));
  return track.samples;
}

std::vector<float> renderWithMixEventAt(std::int64_t sampleTime) {
  Track track;
  track.cycle.applyParameterEvent(sampleTime, getAddress(ParameterId::mix), 1.0f);
  track.cycle.finish();
  return track.samples;
}

std::string encodeStateWith(ParameterId id, float value) {
  HostState state{.parameters = {}, .presetId = "user/1"};
  state.parameters.set(id, value);
  return encodeHostState(state);
}

TEST_CASE("a parameter event applies at its own frame") {
  REQUIRE(renderWithMixChangeAt(kEventFrame) != renderWithMixChangeAt(0));
  CHECK(renderWithMixEventAt(kStartTime + kEventFrame) == renderWithMixChangeAt(kEventFrame));
}

TEST_CASE("a late event applies at the first frame") {
  CHECK(renderWithMixEventAt(kStartTime - 1) == renderWithMixChangeAt(0));
  CHECK(renderWithMixEventAt(kStartTime - 3'000'000'000) == renderWithMixChangeAt(0));
}

TEST_CASE("an event after the block applies at its end") {
  CHECK(renderWithMixEventAt(2 * kStartTime) == renderWithMixChangeAt(kFrameCount));
}

TEST_CASE("an address outside the table names no parameter") {
  CHECK(findParameterId(kParameterCount - 1).has_value());
  CHECK_FALSE(findParameterId(kParameterCount).has_value());
  CHECK_FALSE(findParameterId(256).has_value());
}

TEST_CASE_FIXTURE(Track, "an event cannot set Bypass") {
  cycle.applyParameterEvent(kStartTime, getAddress(ParameterId::bypass), 1.0f);
  CHECK(effect->getParameter(ParameterId::bypass) == 0.0f);
}

TEST_CASE_FIXTURE(Track, "a press and release within one cycle captures once") {
  cycle.applyParameterEvent(kStartTime + kEventFrame, getAddress(ParameterId::freeze), 1.0f);
  cycle.applyParameterEvent(kStartTime + kEventFrame, getAddress(ParameterId::freeze), 0.0f);
  cycle.finish();
  CHECK(effect->readStatus().captureCount == 1);
}

TEST_CASE_FIXTURE(Track, "the sustain pedal freezes") {
  cycle.applyMidiEvent(kStartTime + kEventFrame, kSustainDown);
  cycle.finish();
  CHECK(effect->readStatus().frozen);
}

TEST_CASE_FIXTURE(Track, "a truncated MIDI message is ignored") {
  cycle.applyMidiEvent(kStartTime + kEventFrame, std::span(kSustainDown).first(2));
  cycle.finish();
  CHECK_FALSE(effect->readStatus().frozen);
}

TEST_CASE_FIXTURE(Track, "saved state restores the parameters and the preset id") {
  REQUIRE(loadEncodedState(*effect, encodeStateWith(ParameterId::blur, 0.25f)));
  CHECK(effect->getParameter(ParameterId::blur) == 0.25f);
  CHECK(effect->getPresetId() == "user/1");
}

TEST_CASE_FIXTURE(Track, "state saved while bypassed does not bypass") {
  REQUIRE(loadEncodedState(*effect, encodeStateWith(ParameterId::bypass, 1.0f)));
  CHECK(effect->getParameter(ParameterId::bypass) == 0.0f);
}

TEST_CASE_FIXTURE(Track, "truncated state changes nothing") {
  const std::string bytes = encodeStateWith(ParameterId::blur, 0.25f);
  CHECK_FALSE(loadEncodedState(*effect, bytes.substr(0, bytes.size() - 1)));
  CHECK_FALSE(loadEncodedState(*effect, {}));
  CHECK(effect->getParameter(ParameterId::blur) == 0.0f);
}

TEST_CASE_FIXTURE(Track, "each factory preset's number loads that preset") {
  for (int presetNumber = 0; presetNumber < std::ssize(kFactoryPresets); ++presetNumber) {
    REQUIRE(loadFactoryPreset(*effect, presetNumber));
    CHECK(findFactoryPresetNumber(effect->getPresetId()) == presetNumber);
  }
}

TEST_CASE_FIXTURE(Track, "an unknown preset number changes nothing") {
  CHECK_FALSE(loadFactoryPreset(*effect, -1));
  CHECK_FALSE(loadFactoryPreset(*effect, std::ssize(kFactoryPresets)));
  CHECK(effect->getPresetId() == kDefaultPresetId);
}

TEST_CASE("a user preset's id has no factory number") {
  CHECK_FALSE(findFactoryPresetNumber("user/1").has_value());
}

}  // namespace
}  // namespace nilas
