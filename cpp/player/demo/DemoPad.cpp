#include "player/demo/DemoPad.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace nilas {
namespace {

using simd::Float4;
using std::numbers::pi;

constexpr int kNoteCount = 5;
constexpr int kChordCount = 8;
/// MIDI notes. No chord doubles a note at the octave, where harmonics would cancel.
constexpr std::array<std::array<int, kNoteCount>, kChordCount> kChords{{
    {50, 57, 64, 66, 73},  // Dmaj9
    {47, 54, 62, 69, 73},  // Bm9
    {43, 50, 59, 66, 69},  // Gmaj9
    {45, 52, 62, 67, 71},  // A9sus4
    {42, 52, 61, 69, 71},  // F#m11
    {43, 59, 66, 69, 74},  // Gmaj9
    {40, 55, 62, 66, 71},  // Em9
    {45, 52, 61, 66, 71},  // A6/9
}};
constexpr int kHighestNote = 74;

/// From the bass up. Pan runs from -1 (left) to 1 (right).
constexpr std::array<double, kNoteCount> kNoteGains{0.096, 0.074, 0.068, 0.062, 0.056};
constexpr std::array<double, kNoteCount> kNotePans{0.0, -0.2, 0.3, -0.35, 0.3};
/// Whole numbers of cycles in the 32 s loop.
constexpr std::array<double, kNoteCount> kSwellRatesHz{4 / 32.0, 7 / 32.0, 5 / 32.0, 9 / 32.0,
                                                       11 / 32.0};

constexpr double kChordSeconds = 4.0;
constexpr double kCrossfadeSeconds = 0.4;
constexpr int kMaxHarmonicCount = 20;

double getFrequencyHz(int note) {
  return 440.0 * std::exp2((note - 69) / 12.0);
}

/// An equal-power crossfade at both ends. Each chord's release overlaps the next one's attack.
double getChordGain(double chordSec) {
  const double edgeSec = std::min(chordSec, kChordSeconds + kCrossfadeSeconds - chordSec);
  return std::sin(pi / 2 * std::clamp(edgeSec / kCrossfadeSeconds, 0.0, 1.0));
}

/// The gain of each wavetable lane.
Float4 getNoteGains(std::int64_t chordIndex, int noteIndex, double timeSec) {
  const double chordSec = timeSec - static_cast<double>(chordIndex) * kChordSeconds;
  const double gain = kNoteGains[noteIndex] * getChordGain(chordSec);
  const auto left = static_cast<float>(gain * (1.0 - kNotePans[noteIndex]));
  const auto right = static_cast<float>(gain * (1.0 + kNotePans[noteIndex]));
  const double swellAngle = 2 * pi * kSwellRatesHz[noteIndex] * timeSec + noteIndex;
  return Float4{left, right, left * static_cast<float>(0.6 + 0.4 * std::sin(swellAngle)),
                right * static_cast<float>(0.6 + 0.4 * std::cos(swellAngle))};
}

}  // namespace

DemoPad::DemoPad(double sampleRate) : sampleRate_(sampleRate) {
  const auto aliasFreeCount = static_cast<int>(sampleRate / 2 / getFrequencyHz(kHighestNote));
  for (int harmonic = 1; harmonic <= std::min(kMaxHarmonicCount, aliasFreeCount); ++harmonic) {
    // Two low-passed sawtooth spectra. The overtones are what the brighter one adds to the darker.
    const double body = std::exp(-0.7 * (harmonic - 1)) / harmonic;
    const double overtone = std::exp(-0.14 * (harmonic - 1)) / harmonic - body;
    // Quadratic phases lower the crest factor. The side phase widens without cancelling in mono.
    const double midPhase = 0.9 * harmonic * harmonic;
    const double sidePhase = 0.6 * std::sin(2.4 * (harmonic - 1));
    for (int index = 0; index <= kTableSize; ++index) {
      const double angle = 2 * pi * harmonic * index / kTableSize + midPhase;
      const double left = std::sin(angle + sidePhase);
      const double right = std::sin(angle - sidePhase);
      wavetable_[index] +=
          Float4{static_cast<float>(body * left), static_cast<float>(body * right),
                 static_cast<float>(overtone * left), static_cast<float>(overtone * right)};
    }
  }
}

void DemoPad::render(StereoChunk& output, int frameCount) {
  const double timeSec = static_cast<double>(frameIndex_) / sampleRate_;
  const double endSec = timeSec + frameCount / sampleRate_;
  const auto firstChord =
      static_cast<std::int64_t>(std::max(timeSec - kCrossfadeSeconds, 0.0) / kChordSeconds);
  const auto lastChord = static_cast<std::int64_t>(endSec / kChordSeconds);
  std::array<Float4, kChunkSize> mix{};
  for (std::int64_t chordIndex = firstChord; chordIndex <= lastChord; ++chordIndex) {
    for (int noteIndex = 0; noteIndex < kNoteCount; ++noteIndex) {
      addNote(chordIndex, noteIndex, std::span(mix).first(frameCount));
    }
  }
  for (int frame = 0; frame < kChunkSize; ++frame) {
    output.left[frame] = mix[frame][0] + mix[frame][2];
    output.right[frame] = mix[frame][1] + mix[frame][3];
  }
  frameIndex_ += frameCount;
}

void DemoPad::addNote(std::int64_t chordIndex, int noteIndex, std::span<Float4> frames) const {
  // The phase is a 32-bit fraction of a cycle: a table index, then an interpolation fraction.
  constexpr int kFractionBitCount = 32 - kTableBitCount;
  constexpr std::uint32_t kFractionRange = 1U << kFractionBitCount;
  const double frequencyHz = getFrequencyHz(kChords[chordIndex % kChordCount][noteIndex]);
  const auto phaseStep = static_cast<std::uint32_t>(frequencyHz / sampleRate_ * 0x1p32);
  std::uint32_t phase = phaseStep * static_cast<std::uint32_t>(frameIndex_);

  const double timeSec = static_cast<double>(frameIndex_) / sampleRate_;
  const auto frameCount = static_cast<int>(frames.size());
  Float4 gains = getNoteGains(chordIndex, noteIndex, timeSec);
  const Float4 endGains = getNoteGains(chordIndex, noteIndex, timeSec + frameCount / sampleRate_);
  const Float4 gainStep = (endGains - gains) / static_cast<float>(frameCount);

  for (Float4& frame : frames) {
    const Float4* points = &wavetable_[phase / kFractionRange];
    const float fraction = static_cast<float>(phase % kFractionRange) / kFractionRange;
    frame += gains * (points[0] + fraction * (points[1] - points[0]));
    phase += phaseStep;
    gains += gainStep;
  }
}

}  // namespace nilas
