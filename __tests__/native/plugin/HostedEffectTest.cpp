#define DOCTEST_CONFIG_IMPLEMENT_WITH_MAIN
#include <doctest/doctest.h>

#include <algorithm>
#include <array>
#include <cmath>
#include <memory>
#include <thread>

#include "common/HostedEffect.h"
#include "common/generated/FactoryPresets.h"

namespace nilas {
namespace {

struct HostFixture {
  void processTone(int blockCount = 20) {
    std::array<float, kHopSize> samples{};
    for (int blockIndex = 0; blockIndex < blockCount; ++blockIndex) {
      for (float& sample : samples) sample = static_cast<float>(0.1 * std::sin(0.06 * frame++));
      effect->process({samples.data(), samples.data(), samples.data(), samples.data(), kHopSize});
    }
  }

  void tapTrigger(ParameterId id) const {
    effect->setParameter(id, 1.0f);
    effect->setParameter(id, 0.0f);
  }

  std::unique_ptr<HostedEffect> effect = std::make_unique<HostedEffect>(48000.0);
  int frame = 0;
};

TEST_CASE_FIXTURE(HostFixture, "a press and release between two blocks captures once") {
  processTone();
  tapTrigger(ParameterId::freeze);
  processTone();
  CHECK(effect->readStatus().captureCount == 1);
}

TEST_CASE_FIXTURE(HostFixture, "a press sees the parameters set before it, not those after it") {
  processTone();
  tapTrigger(ParameterId::freeze);
  processTone();
  effect->setParameter(ParameterId::layer, 1.0f);
  tapTrigger(ParameterId::freeze);
  effect->setParameter(ParameterId::layer, 0.0f);
  processTone();
  CHECK(effect->readStatus().layerCount == 2);
}

TEST_CASE_FIXTURE(HostFixture, "a release that a full queue drops still closes the gate") {
  effect->setParameter(ParameterId::momentary, 1.0f);
  processTone();
  effect->setParameter(ParameterId::freeze, 1.0f);
  processTone();
  REQUIRE(effect->readStatus().frozen);
  for (int tapIndex = 0; tapIndex < 100; ++tapIndex) {
    effect->setParameter(ParameterId::freeze, 0.0f);
    effect->setParameter(ParameterId::freeze, 1.0f);
  }
  effect->setParameter(ParameterId::freeze, 0.0f);
  processTone();
  CHECK_FALSE(effect->readStatus().frozen);
}

TEST_CASE_FIXTURE(HostFixture, "the spectrum is computed only after it is requested") {
  processTone();
  CHECK(std::ranges::max(effect->readSpectrum().live) == 0.0f);
  processTone(1);
  CHECK(std::ranges::max(effect->readSpectrum().live) > 0.05f);
}

TEST_CASE_FIXTURE(HostFixture, "a factory preset leaves the host-only rows as they are") {
  effect->setParameter(ParameterId::clearOnStart, 1.0f);
  const std::string bytes = encodeHostState(createHostState(kFactoryPresets[0]));
  effect->restoreState(decodeHostState(bytes).value());
  CHECK(effect->getPresetId() == kFactoryPresets[0].id);
  CHECK(effect->getParameter(ParameterId::clearOnStart) == 1.0f);
}

TEST_CASE_FIXTURE(HostFixture, "a valid state withdraws an earlier state error") {
  effect->reportStateError();
  effect->restoreState(effect->saveState());
  CHECK_FALSE(effect->takeStateError());
}

TEST_CASE_FIXTURE(HostFixture, "a host thread and an editor thread may run beside the audio") {
  {
    const std::jthread host([this](const std::stop_token& stop) {
      while (!stop.stop_requested()) {
        tapTrigger(ParameterId::undo);
        effect->restoreState(effect->saveState());
        effect->activate(effect->getSampleRate());
      }
    });
    const std::jthread editor([this](const std::stop_token& stop) {
      while (!stop.stop_requested()) {
        tapTrigger(ParameterId::freeze);
        effect->setPresetId(effect->readStatus().frozen ? "user/a" : "user/b");
        effect->setParameter(ParameterId::blur, effect->readSpectrum().live[20]);
      }
    });
    processTone(300);
  }
  processTone();
  tapTrigger(ParameterId::freeze);
  processTone();
  CHECK(effect->readStatus().frozen);
}

}  // namespace
}  // namespace nilas
