#pragma once

#include <array>

#include "effect/SpectralPath.h"
#include "effect/analysis/CaptureAnalyzer.h"
#include "effect/hold/LayerStack.h"

namespace nilas {

enum class GestureKind : std::uint8_t { padPress, pedalPress, autoCapture, release, clear, undo };

/// Applies presses, releases, Clear and Undo to the hold. A capture's analysis takes a few chunks,
/// so gestures wait in a queue and apply in order, each with the parameters of its own moment.
class GestureProcessor {
 public:
  static constexpr int kQueueCapacity = 16;
  /// The longest that a capture can wait for its analysis to end.
  static constexpr int kMaxDelayFrames =
      (kQueueCapacity + 1) * (CaptureAnalyzer::kStepCount + 1) * kChunkSize;

  GestureProcessor(double sampleRate, InputHistory& history, SpectralPath& spectralPath);
  void reset();
  /// Takes over the layers, the undo step and the press of a processor at another sample rate.
  void copyStateFrom(const GestureProcessor& other);

  void enqueue(GestureKind kind, std::int64_t position, const Parameters& parameters);
  /// Does one chunk's share of the queued work.
  void advance();

  EffectStatus getStatus() const;
  const HoldSnapshot& getHold() const { return state_.layers.getHold(); }
  void restoreHold(const HoldSnapshot& snapshot);

 private:
  struct Gesture {
    GestureKind kind{};
    std::int64_t position = 0;
    Parameters parameters;
  };

  /// What the release of the current press will do.
  enum class ReleaseAction : std::uint8_t { none, commitCapture, clearHold };

  struct State {
    LayerStack layers;
    ReleaseAction releaseAction = ReleaseAction::none;
    Capture deferredCapture;
    std::uint32_t captureCount = 0;
    std::uint32_t silentCaptureCount = 0;
  };

  /// These return whether the layers changed.
  bool apply(const Gesture& gesture);
  bool applyPress(const Gesture& gesture);
  bool applyAutoCapture(const Gesture& gesture);
  bool applyRelease(const Gesture& gesture);
  bool applyClear(const Gesture& gesture);
  bool applyUndo();
  void commitCapture(const Capture& capture, const Gesture& gesture);
  FadeTimes getFadeTimes(const Parameters& parameters) const;

  double sampleRate_;
  InputHistory& history_;
  SpectralPath& spectralPath_;
  CaptureAnalyzer analyzer_;
  int analysisStepIndex_ = 0;
  std::array<Gesture, kQueueCapacity> queue_{};
  int queueLength_ = 0;
  State state_;
  Gesture press_;
  /// The current press replaced a hold, which the undo step still has.
  bool hasPressReplacedHold_ = false;
  std::int64_t tapPosition_ = 0;
};

}  // namespace nilas
