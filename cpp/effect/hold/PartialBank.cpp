#include "effect/hold/PartialBank.h"

#include <algorithm>
#include <cmath>
#include <functional>

namespace nilas {
namespace {

/// Puts a fade at −3 dB halfway, so a crossfade between unrelated partials keeps its power.
constexpr float kEqualPowerCurvature = 0.828f;
/// All that sounds, and a whole new hold.
constexpr int kMaxEntryCount = kMaxPartialCount + kMaxLayerCount * kMaxPartialsPerCapture;

/// Within 10 cents, or 1.5 Hz in the bass.
bool isSamePartial(float firstHz, float secondHz) {
  return std::abs(firstHz - secondHz) < std::max(1.5f, 0.0058f * secondHz);
}

/// Whether `hz` lies nearer to the partial after `current` than to `current`.
template <typename Iterator>
bool isNextCloser(Iterator current, Iterator end, float hz) {
  const Iterator next = current + 1;
  return next != end && std::abs(next->frequencyHz - hz) < std::abs(current->frequencyHz - hz);
}

/// Turns both channels together until they are in phase with `reference`.
StereoBin alignPhase(StereoBin amplitude, StereoBin reference) {
  const StereoBin quadrature = rotateQuarterTurn(amplitude);
  const double cosine = computeDotProduct(amplitude, reference);
  const double sine = computeDotProduct(quadrature, reference);
  const double length = std::sqrt(cosine * cosine + sine * sine);
  if (length == 0.0) return amplitude;
  return amplitude * static_cast<float>(cosine / length) +
         quadrature * static_cast<float>(sine / length);
}

}  // namespace

StereoBin PartialBank::Entry::getAmplitude() const {
  return origin + (target - origin) * (progress + curvature * progress * (1.0f - progress));
}

PartialBank::PartialBank(double sampleRate)
    : hopSeconds_(static_cast<float>(kHopSize / sampleRate)),
      stepPerHz_(VoiceClock::getStepPerHz(sampleRate)),
      highestFrequencyHz_(getHighestFrequencyHz(sampleRate)) {
  entries_.reserve(kMaxEntryCount);
  previousEntries_.reserve(kMaxPartialCount);
  powers_.reserve(kMaxEntryCount);
}

void PartialBank::reset() {
  entries_.clear();
  isFading_ = false;
}

void PartialBank::setTargets(std::span<const Partial> targets, const Transition& transition) {
  previousEntries_.assign(entries_.begin(), entries_.end());
  entries_.clear();
  auto entry = previousEntries_.cbegin();
  const auto entryEnd = previousEntries_.cend();
  auto target = targets.begin();
  // A hold taken at a higher sample rate can reach past this one's Nyquist.
  const auto targetEnd =
      std::ranges::lower_bound(targets, highestFrequencyHz_, {}, &Partial::frequencyHz);

  while (entry != entryEnd && target != targetEnd) {
    if (isSamePartial(entry->frequencyHz, target->frequencyHz) &&
        !isNextCloser(entry, entryEnd, target->frequencyHz) &&
        !isNextCloser(target, targetEnd, entry->frequencyHz)) {
      entries_.push_back(createContinuation(*entry++, *target++, transition));
    } else if (entry->frequencyHz < target->frequencyHz) {
      entries_.push_back(createFadeOut(*entry++, transition));
    } else {
      entries_.push_back(createFadeIn(*target++, transition));
    }
  }
  while (entry != entryEnd) entries_.push_back(createFadeOut(*entry++, transition));
  while (target != targetEnd) entries_.push_back(createFadeIn(*target++, transition));

  if (entries_.size() > kMaxPartialCount) dropQuietestEntries();
  isFading_ = true;
}

PartialBank::Entry PartialBank::createFadeIn(const Partial& partial,
                                             const Transition& transition) const {
  const float tapTurns = computeTurns(partial.frequencyHz, transition.tapClock);
  return {.origin = StereoBin{},
          .target = rotate(partial.amplitude, -tapTurns),
          .frequencyHz = partial.frequencyHz,
          .startSeconds = transition.nowSeconds,
          .progress = 0.0f,
          .progressPerHop = getProgressPerHop(transition.fadeInSeconds),
          .curvature = kEqualPowerCurvature};
}

PartialBank::Entry PartialBank::createFadeOut(const Entry& entry,
                                              const Transition& transition) const {
  Entry fading = entry;
  const float progressPerHop = getProgressPerHop(transition.fadeOutSeconds);
  if (entry.isFadingOut()) {
    fading.progressPerHop = std::max(entry.progressPerHop, progressPerHop);
    return fading;
  }
  fading.origin = entry.getAmplitude();
  fading.target = StereoBin{};
  fading.progress = 0.0f;
  fading.progressPerHop = progressPerHop;
  fading.curvature = -kEqualPowerCurvature;
  return fading;
}

PartialBank::Entry PartialBank::createContinuation(const Entry& entry, const Partial& partial,
                                                   const Transition& transition) const {
  // Phase is frequency times clock, so a new frequency needs an offset to continue the old phase.
  const StereoBin origin =
      rotate(entry.getAmplitude(), computeTurns(entry.frequencyHz, transition.nowClock) -
                                       computeTurns(partial.frequencyHz, transition.nowClock));
  const float originPower = computePower(origin);
  const bool isRising = partial.power > originPower;
  // A note that lands on a trace of the old hold is a new note to Shimmer.
  const bool isNewNote = partial.power > 10.0f * std::max(originPower, computePower(entry.target));
  return {.origin = origin,
          .target = alignPhase(partial.amplitude, origin),
          .frequencyHz = partial.frequencyHz,
          .startSeconds = isNewNote ? transition.nowSeconds : entry.startSeconds,
          .progress = 0.0f,
          .progressPerHop =
              getProgressPerHop(isRising ? transition.fadeInSeconds : transition.fadeOutSeconds),
          .curvature = isNewNote ? kEqualPowerCurvature : 0.0f};
}

float PartialBank::getProgressPerHop(float fadeSeconds) const {
  return hopSeconds_ / std::max(hopSeconds_, fadeSeconds);
}

float PartialBank::computeTurns(float frequencyHz, VoiceClock clock) const {
  return clock.computeTurns(simd::broadcast<simd::Float4>(frequencyHz * stepPerHz_))[0];
}

/// Only many quick taps under a long Fade Out fill the bank, and the noise floors go first.
void PartialBank::dropQuietestEntries() {
  powers_.clear();
  for (Entry& entry : entries_) {
    entry.peakPower = std::max(computePower(entry.getAmplitude()), computePower(entry.target));
    powers_.push_back(entry.peakPower);
  }
  std::ranges::nth_element(powers_, powers_.begin() + kMaxPartialCount, std::greater{});
  const float threshold = powers_[kMaxPartialCount];
  std::erase_if(entries_, [threshold](const Entry& entry) { return entry.peakPower <= threshold; });
}

bool PartialBank::advance() {
  if (!isFading_) return false;
  isFading_ = false;
  for (Entry& entry : entries_) {
    entry.progress = std::min(1.0f, entry.progress + entry.progressPerHop);
    isFading_ |= entry.progress < 1.0f;
  }
  std::erase_if(entries_,
                [](const Entry& entry) { return entry.progress == 1.0f && entry.isFadingOut(); });
  return true;
}

void PartialBank::copyTo(PartialSet& partials) const {
  partials.count = 0;
  for (const Entry& entry : entries_) {
    partials.append(entry.frequencyHz, entry.getAmplitude(), entry.startSeconds);
  }
  partials.finish();
}

}  // namespace nilas
