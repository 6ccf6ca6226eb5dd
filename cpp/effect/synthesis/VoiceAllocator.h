#pragma once

#include <array>
#include <span>

#include "effect/synthesis/Shimmer.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// Lists the voices that play the hold: the drone and the played notes, each with its Shimmer
/// generations. The drone gives way while notes are played, and returns after a pause.
class VoiceAllocator {
 public:
  explicit VoiceAllocator(double sampleRate);

  /// `velocity` is a gain from 0 to 1.
  void startNote(int noteNumber, float velocity);
  void stopNote(int noteNumber);
  void stopAllNotes();

  /// Moves on by one hop. The result is valid until the next call.
  std::span<const Voice> advance(const Parameters& parameters, double nowSeconds);
  VoiceClock getDroneClock() const { return drone_.clocks[0]; }

 private:
  static constexpr int kRootNoteNumber = 60;
  static constexpr int kMaxNoteCount = 10;
  static constexpr int kVoicesPerNote = 1 + Shimmer::kMaxGenerationCount;
  static constexpr int kMaxVoiceCount = (1 + kMaxNoteCount) * kVoicesPerNote;

  struct Note {
    int number = kRootNoteNumber;
    float velocity = 1.0f;
    bool isDown = false;
    /// The envelope's position, from 0 to 1.
    float level = 0.0f;
    std::array<VoiceClock, kVoicesPerNote> clocks{};
  };

  void advanceEnvelope(Note& note, float attackSeconds, float releaseSeconds) const;
  void addVoices(Note& note, float pitchSemitones, std::span<const Shimmer::Generation> generations,
                 double nowSeconds);

  float hopSeconds_;
  Shimmer shimmer_;
  Note drone_{.isDown = true, .level = 1.0f};
  double droneReturnSeconds_ = 0.0;
  std::array<Note, kMaxNoteCount> notes_{};
  std::array<Voice, kMaxVoiceCount> voices_{};
  int voiceCount_ = 0;
};

}  // namespace nilas
