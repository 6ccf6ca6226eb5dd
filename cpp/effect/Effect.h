#pragma once

#include <array>
#include <cstdint>
#include <memory>

#include "effect/HoldSnapshot.h"
#include "effect/Parameters.h"
#include "effect/SustainPedal.h"

namespace nilas {

enum class GestureKind : std::uint8_t;

/// Both controls capture when pressed. While frozen, the pad's capture takes effect on release, so
/// that a long press can clear first. A pedal, like a host's Freeze parameter, acts at once.
enum class FreezeControl : std::uint8_t { pad, pedal };

struct EffectStatus {
  bool frozen = false;
  /// A cleared hold is still fading out.
  bool clearing = false;
  bool canUndo = false;
  int layerCount = 0;
  /// Running totals, so that a reader who polls misses no event.
  std::uint32_t captureCount = 0;
  std::uint32_t silentCaptureCount = 0;
};

/// Linear magnitudes for display, where a full-scale sine peaks at 1.
struct DisplaySpectrum {
  std::array<float, kBinCount> live{};
  std::array<float, kBinCount> held{};
};

/// The whole stereo effect, kLatencySamples late at any sample rate and block size.
///
/// One thread at a time may call it, normally the audio thread. Only the constructor and `prepare`
/// allocate. A gesture applies at the current position in the input; `getStatus` reflects a capture
/// once its analysis has run, within kLatencySamples of further processing.
class Effect {
 public:
  /// The effect starts prepared for `sampleRate`. Equal seeds give identical renders.
  explicit Effect(double sampleRate = 48000.0, std::uint32_t seed = 1);
  ~Effect();
  Effect(const Effect&) = delete;
  Effect& operator=(const Effect&) = delete;

  /// Allocates and empties all signal buffers. The parameters and the hold, at its pitch, survive.
  void prepare(double sampleRate);
  /// Returns to the state of a new effect with the same parameters: no hold, tail or undo.
  void reset();

  /// Trigger rows have no effect here: shells turn their edges into the gestures below.
  void setParameter(ParameterId id, float value) { parameters_.set(id, value); }
  const Parameters& getParameters() const { return parameters_; }
  /// Keeps input from now on out of the dry path, for a player that monitors it without delay.
  void setDryMuted(bool muted) { isDryMuted_ = muted; }

  /// In Smear, or with Momentary on, the hold lasts from the press to the release.
  void pressFreeze(FreezeControl control);
  void releaseFreeze();
  /// Also discards the capture of a pad that is still pressed.
  void clear();
  /// Reverts the last capture or Clear. A second call reverts the undo.
  void undo();
  /// Sustain is a Freeze pedal, and notes play the hold with note 60 at the captured pitch.
  void handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2);

  /// Takes any `frameCount` from 0. Outputs may alias inputs, and both inputs may be one buffer.
  void process(const float* inputLeft, const float* inputRight, float* outputLeft,
               float* outputRight, int frameCount);

  EffectStatus getStatus() const;
  /// Costs one FFT, so call it at a display's rate and only while a display is open.
  void readSpectrum(DisplaySpectrum& spectrum);

  void saveHold(HoldSnapshot& snapshot) const;
  /// Replaces the hold with the shortest crossfade, whatever the fade parameters are.
  void restoreHold(const HoldSnapshot& snapshot);

 private:
  struct Stages;

  void processChunk();
  void detectOnset();
  void enqueueGesture(GestureKind kind);

  std::uint32_t seed_;
  Parameters parameters_;
  bool isDryMuted_ = false;
  SustainPedal sustainPedal_;
  std::unique_ptr<Stages> stages_;
};

}  // namespace nilas
