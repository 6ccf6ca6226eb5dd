#include "effect/GestureProcessor.h"

#include <algorithm>
#include <utility>

namespace nilas {
namespace {

/// Covers the dip that the frames' linear crossfade would leave between unrelated partials.
constexpr float kMinCrossfadeSeconds = 0.025f;
/// A long press, with time for its Clear to pass from an editor through the host.
constexpr double kLongPressWindowSeconds = kLongPressMs / 1000.0 + 0.25;

bool needsAnalysis(GestureKind kind) {
  return kind == GestureKind::padPress || kind == GestureKind::pedalPress ||
         kind == GestureKind::autoCapture;
}

}  // namespace

GestureProcessor::GestureProcessor(double sampleRate, InputHistory& history,
                                   SpectralPath& spectralPath)
    : sampleRate_(sampleRate),
      history_(history),
      spectralPath_(spectralPath),
      analyzer_(sampleRate) {}

void GestureProcessor::reset() {
  analysisStepIndex_ = 0;
  queueLength_ = 0;
  state_.layers.reset();
  state_.releaseAction = ReleaseAction::none;
  hasPressReplacedHold_ = false;
  tapPosition_ = 0;
}

void GestureProcessor::copyStateFrom(const GestureProcessor& other) {
  state_ = other.state_;
  press_.parameters = other.press_.parameters;
  spectralPath_.getSmear().copyHoldFrom(other.spectralPath_.getSmear());
  spectralPath_.setHold(getHold(), 0, {});
  // Queued captures have lost their input, but a lost release or Clear would leave a hold stuck.
  for (const Gesture& gesture : std::span(other.queue_).first(other.queueLength_)) {
    if (!needsAnalysis(gesture.kind)) enqueue(gesture.kind, 0, gesture.parameters);
  }
}

void GestureProcessor::restoreHold(const HoldSnapshot& snapshot) {
  state_.layers.restore(snapshot);
  spectralPath_.setHold(snapshot, history_.getPosition(), {0.0f, kMinCrossfadeSeconds});
}

EffectStatus GestureProcessor::getStatus() const {
  const bool frozen = !state_.layers.isEmpty() || spectralPath_.getSmear().isHeld();
  return {.frozen = frozen,
          .clearing = !frozen && spectralPath_.isHoldSounding(),
          .canUndo = state_.layers.canUndo(),
          .layerCount = getHold().layerCount,
          .captureCount = state_.captureCount,
          .silentCaptureCount = state_.silentCaptureCount};
}

void GestureProcessor::enqueue(GestureKind kind, std::int64_t position,
                               const Parameters& parameters) {
  // Only taps under 10 ms apart fill the queue. The newest gesture decides how things end up.
  if (queueLength_ == kQueueCapacity) --queueLength_;
  queue_[queueLength_++] = {kind, position, parameters};
}

void GestureProcessor::advance() {
  while (queueLength_ > 0) {
    const Gesture gesture = queue_.front();
    if (needsAnalysis(gesture.kind) && analysisStepIndex_ < CaptureAnalyzer::kStepCount) {
      analyzer_.runStep(analysisStepIndex_++, history_, gesture.position);
      return;
    }
    analysisStepIndex_ = 0;
    std::copy_n(queue_.begin() + 1, --queueLength_, queue_.begin());
    if (apply(gesture)) {
      spectralPath_.setHold(getHold(), tapPosition_, getFadeTimes(gesture.parameters));
      return;
    }
  }
}

bool GestureProcessor::apply(const Gesture& gesture) {
  switch (gesture.kind) {
    case GestureKind::padPress:
    case GestureKind::pedalPress:
      return applyPress(gesture);
    case GestureKind::autoCapture:
      return applyAutoCapture(gesture);
    case GestureKind::release:
      return applyRelease(gesture);
    case GestureKind::clear:
      return applyClear(gesture);
    case GestureKind::undo:
      return applyUndo();
  }
  return false;
}

bool GestureProcessor::applyPress(const Gesture& gesture) {
  const Capture& capture = analyzer_.getCapture();
  if (gesture.parameters.getMode() == Mode::smear) {
    if (!spectralPath_.getSmear().isHeld()) spectralPath_.holdSmear(capture, gesture.position);
    if (!spectralPath_.getSmear().isHeld()) ++state_.silentCaptureCount;
    return false;
  }
  if (capture.isEmpty()) {
    ++state_.silentCaptureCount;
    return false;
  }

  press_ = gesture;
  const bool isMomentary = gesture.parameters.isOn(ParameterId::momentary);
  if (gesture.kind == GestureKind::padPress && !isMomentary && !state_.layers.isEmpty()) {
    state_.deferredCapture = capture;
    state_.releaseAction = ReleaseAction::commitCapture;
    return false;
  }
  state_.releaseAction = isMomentary ? ReleaseAction::clearHold : ReleaseAction::none;
  const bool isReplacingHold = !state_.layers.isEmpty();
  commitCapture(capture, gesture);
  hasPressReplacedHold_ = isReplacingHold;
  return true;
}

bool GestureProcessor::applyAutoCapture(const Gesture& gesture) {
  // A momentary pad sounds only while pressed, so it gates Auto Freeze too.
  const bool isGateClosed = gesture.parameters.isOn(ParameterId::momentary) &&
                            state_.releaseAction != ReleaseAction::clearHold;
  if (isGateClosed || analyzer_.getCapture().isEmpty()) return false;
  commitCapture(analyzer_.getCapture(), gesture);
  return true;
}

bool GestureProcessor::applyRelease(const Gesture& gesture) {
  spectralPath_.getSmear().release();
  hasPressReplacedHold_ = false;
  const ReleaseAction action = std::exchange(state_.releaseAction, ReleaseAction::none);
  if (action == ReleaseAction::none) return false;
  if (action == ReleaseAction::clearHold) return applyClear(gesture);
  commitCapture(state_.deferredCapture, press_);
  return true;
}

bool GestureProcessor::applyClear(const Gesture& gesture) {
  spectralPath_.getSmear().release();
  state_.releaseAction = ReleaseAction::none;
  if (state_.layers.isEmpty()) return false;

  // In a plugin a long press captures and then clears. Undo returns to the hold before both.
  const double pressSeconds = static_cast<double>(gesture.position - press_.position) / sampleRate_;
  const bool isLongPress = hasPressReplacedHold_ && pressSeconds < kLongPressWindowSeconds;
  if (!isLongPress) state_.layers.saveForUndo();
  state_.layers.clear();
  return true;
}

bool GestureProcessor::applyUndo() {
  if (!state_.layers.canUndo()) return false;
  hasPressReplacedHold_ = false;
  state_.layers.undo();
  return true;
}

void GestureProcessor::commitCapture(const Capture& capture, const Gesture& gesture) {
  hasPressReplacedHold_ = false;
  state_.layers.saveForUndo();
  if (gesture.parameters.isOn(ParameterId::layer)) {
    state_.layers.addLayer(capture);
  } else {
    state_.layers.replace(capture);
  }
  tapPosition_ = gesture.position;
  ++state_.captureCount;
}

FadeTimes GestureProcessor::getFadeTimes(const Parameters& parameters) const {
  const float fadeInSeconds = parameters.get(ParameterId::fadeInSec);
  const float fadeOutSeconds = parameters.get(ParameterId::fadeOutSec);
  if (state_.layers.isEmpty()) return {fadeInSeconds, fadeOutSeconds};

  // Replaced partials leave no faster than the new ones arrive. Clear's default 200 ms would only
  // blur a chord change, so Fade Out applies to them once it is set above that.
  const bool isFadeOutLong =
      fadeOutSeconds > getParameterInfo(ParameterId::fadeOutSec).defaultValue * 1.01f;
  return {fadeInSeconds,
          std::max(fadeInSeconds, isFadeOutLong ? fadeOutSeconds : kMinCrossfadeSeconds)};
}

}  // namespace nilas
