#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "effect/HoldSnapshot.h"

namespace nilas {

/// Takes the maximum of the layers partial by partial: of different layers' partials within 50
/// cents, only the strongest sounds. A maximum for each bin would drop low notes that share a bin.
class LayerMerger {
 public:
  LayerMerger();

  /// The surviving partials in ascending frequency, valid until the next call.
  std::span<const Partial> merge(const HoldSnapshot& hold);

 private:
  struct Entry {
    float frequencyHz;
    float power;
    std::uint16_t layerIndex;
    std::uint16_t partialIndex;
  };

  void sortEntries(const HoldSnapshot& hold);
  bool isMasked(int entryIndex) const;

  std::vector<Entry> entries_;
  std::vector<Entry> scratch_;
  int entryCount_ = 0;
  std::vector<Partial> survivors_;
};

}  // namespace nilas
