#include "effect/synthesis/VoiceAllocator.h"

#include <algorithm>
#include <cmath>
#include <tuple>

namespace nilas {
namespace {

/// Longer than the rests within a phrase.
constexpr double kDronePauseSeconds = 1.5;
constexpr float kDroneAttackSeconds = 0.5f;
constexpr float kDroneReleaseSeconds = 0.03f;
/// This lifts 20 Hz out of hearing.
constexpr float kMaxRatio = 1100.0f;

}  // namespace

VoiceAllocator::VoiceAllocator(double sampleRate)
    : hopSeconds_(static_cast<float>(kHopSize / sampleRate)) {}

void VoiceAllocator::startNote(int noteNumber, float velocity) {
  // Reuse the same note if it still sounds; otherwise take the quietest, preferring released ones.
  Note& note = *std::ranges::min_element(notes_, {}, [noteNumber](const Note& candidate) {
    const bool isSame = candidate.number == noteNumber && (candidate.isDown || candidate.level > 0);
    return std::tuple(!isSame, candidate.isDown, candidate.level * candidate.velocity);
  });
  if (note.number != noteNumber) note.level = 0.0f;
  // In phase with the drone, so that the root note takes over from it without a dip.
  if (note.level == 0.0f) note.clocks = drone_.clocks;
  note.number = noteNumber;
  note.velocity = velocity;
  note.isDown = true;
}

void VoiceAllocator::stopNote(int noteNumber) {
  for (Note& note : notes_) {
    if (note.number == noteNumber) note.isDown = false;
  }
}

void VoiceAllocator::stopAllNotes() {
  for (Note& note : notes_) note.isDown = false;
}

std::span<const Voice> VoiceAllocator::advance(const Parameters& parameters, double nowSeconds) {
  const auto generations = shimmer_.computeGenerations(parameters, nowSeconds);
  const float pitchSemitones = parameters.get(ParameterId::pitchSemitones);
  voiceCount_ = 0;
  for (Note& note : notes_) {
    if (!note.isDown && note.level == 0.0f) continue;
    if (note.isDown) droneReturnSeconds_ = nowSeconds + kDronePauseSeconds;
    advanceEnvelope(note, parameters.get(ParameterId::fadeInSec),
                    parameters.get(ParameterId::fadeOutSec));
    addVoices(note, pitchSemitones, generations, nowSeconds);
  }
  drone_.isDown = nowSeconds >= droneReturnSeconds_;
  advanceEnvelope(drone_, kDroneAttackSeconds, kDroneReleaseSeconds);
  addVoices(drone_, pitchSemitones, generations, nowSeconds);
  return std::span(voices_).first(voiceCount_);
}

void VoiceAllocator::advanceEnvelope(Note& note, float attackSeconds, float releaseSeconds) const {
  const float step =
      hopSeconds_ / std::max(hopSeconds_, note.isDown ? attackSeconds : releaseSeconds);
  note.level = std::clamp(note.level + (note.isDown ? step : -step), 0.0f, 1.0f);
}

void VoiceAllocator::addVoices(Note& note, float pitchSemitones,
                               std::span<const Shimmer::Generation> generations,
                               double nowSeconds) {
  if (note.level == 0.0f) return;
  const float ratio =
      convertSemitonesToRatio(pitchSemitones + static_cast<float>(note.number - kRootNoteNumber));
  const float gain = note.level * note.velocity;

  auto clock = note.clocks.begin();
  clock->advance(static_cast<double>(ratio) * kHopSize);
  voices_[voiceCount_++] = {ratio, gain, *clock};
  for (const Shimmer::Generation& generation : generations) {
    const float shiftedRatio = ratio * generation.ratio;
    if (shiftedRatio > kMaxRatio) break;
    (++clock)->advance(static_cast<double>(shiftedRatio) * kHopSize);
    voices_[voiceCount_++] = {shiftedRatio, gain * generation.gain, *clock,
                              static_cast<float>(nowSeconds - generation.delaySeconds)};
  }
}

}  // namespace nilas
