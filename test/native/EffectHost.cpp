#include "EffectHost.h"

#include <algorithm>
#include <utility>

#include "CallRealtime.h"

namespace nilas::test {

void setParameter(Effect& effect, ParameterId id, float value) {
  callRealtime([&] { effect.setParameter(id, value); });
}

void setPlainParameters(Effect& effect) {
  using enum ParameterId;
  for (const ParameterId id : {reverb, motion, spread}) setParameter(effect, id, 0.0f);
  setParameter(effect, mix, 1.0f);
}

void setFullParameters(Effect& effect) {
  using enum ParameterId;
  for (const ParameterId id : {blur, sparkle, warp, motion, tiltDb, width, pitchSemitones}) {
    setParameter(effect, id, 0.3f);
  }
  setParameter(effect, mode, static_cast<float>(Mode::shimmer));
  setParameter(effect, layer, 1.0f);
}

void setRandomParameters(Effect& effect, Random& random) {
  for (int index = 0; index < kParameterCount; ++index) {
    const ParameterInfo& info = kParameterTable[index];
    if (info.isHostOnly) continue;
    const float margin = 0.25f * (info.maximum - info.minimum);
    const float value = random.drawBetween(info.minimum - margin, info.maximum + margin);
    setParameter(effect, static_cast<ParameterId>(index), value);
  }
}

void tapFreeze(Effect& effect) {
  callRealtime([&] {
    effect.pressFreeze(FreezeControl::pedal);
    effect.releaseFreeze();
  });
}

StereoSignal processBlocks(Effect& effect, StereoSignal signal,
                           const std::function<int()>& getBlockSize) {
  for (int frame = 0; frame < signal.getFrameCount();) {
    const int frameCount = std::min(getBlockSize(), signal.getFrameCount() - frame);
    float* left = &signal.left[frame];
    float* right = &signal.right[frame];
    callRealtime([&] { effect.process(left, right, left, right, frameCount); });
    frame += frameCount;
  }
  return signal;
}

StereoSignal processSignal(Effect& effect, StereoSignal signal) {
  return processBlocks(effect, std::move(signal), [] { return 512; });
}

}  // namespace nilas::test
