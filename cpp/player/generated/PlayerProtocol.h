// Generated from the TypeScript source by `npm run generate`. Do not edit.
// clang-format off
#pragma once

#include <array>
#include <cstdint>

namespace nilas {

inline constexpr int kAllInputChannels = -1;
inline constexpr int kExportSampleRate = 48000;
inline constexpr int kGestureLogSize = 16;
inline constexpr int kStatusLength = 93;

/// setParameter(index, value)
/// pressPad()
/// pressPedal()
/// releaseFreeze()
/// clear()
/// undo()
/// sendMidi(status, data1, data2)
/// setSource(source)
/// setPlaying(playing)
/// setMuted(muted)
/// setMonitor(monitor)
/// setInputChannel(channel)
/// setLoop(loop)
/// loadSong(generation)
/// seekSong(generation, timeSec)
/// markPassHold(passIndex)
enum class CommandType : std::uint8_t { setParameter, pressPad, pressPedal, releaseFreeze, clear, undo, sendMidi, setSource, setPlaying, setMuted, setMonitor, setInputChannel, setLoop, loadSong, seekSong, markPassHold };
enum class Source : std::uint8_t { demo, mic, song };
enum class GestureAction : std::uint8_t { freeze, press, release, clear, undo };
enum class HoldKind : std::uint8_t { current, marked };

struct GestureRecord {
  double action = 0.0;
  double timeSec = 0.0;
  double layer = 0.0;
  double passIndex = 0.0;
  double generation = 0.0;
};

struct PlayerStatus {
  double frozen = 0.0;
  double clearing = 0.0;
  double canUndo = 0.0;
  double layerCount = 0.0;
  double silentCaptureCount = 0.0;
  double inputPeak = 0.0;
  double outputPeak = 0.0;
  double microphoneAudible = 0.0;
  double feedbackDucked = 0.0;
  double songGeneration = 0.0;
  double songPositionSec = 0.0;
  double songEndCount = 0.0;
  double gestureCount = 0.0;
  std::array<GestureRecord, kGestureLogSize> gestures{};
};
static_assert(sizeof(PlayerStatus) == kStatusLength * sizeof(double));

struct ExportHeader {
  double source = 0.0;
  double lengthSec = 0.0;
  double tailSec = 0.0;
};

}  // namespace nilas
