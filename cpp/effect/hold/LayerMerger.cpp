#include "effect/hold/LayerMerger.h"

#include <algorithm>
#include <tuple>

namespace nilas {
namespace {

constexpr int kMaxEntryCount = kMaxLayerCount * kMaxPartialsPerCapture;
constexpr float kFiftyCentsRatio = 1.0293022f;

}  // namespace

LayerMerger::LayerMerger() : entries_(kMaxEntryCount), scratch_(kMaxEntryCount) {
  survivors_.reserve(kMaxEntryCount);
}

std::span<const Partial> LayerMerger::merge(const HoldSnapshot& hold) {
  if (hold.layerCount == 1) return hold.layers[0].getPartials();
  sortEntries(hold);
  survivors_.clear();
  for (int index = 0; index < entryCount_; ++index) {
    if (isMasked(index)) continue;
    const Entry& entry = entries_[index];
    survivors_.push_back(hold.layers[entry.layerIndex].getPartials()[entry.partialIndex]);
  }
  return survivors_;
}

/// A merge sort that starts from the layers, which are sorted already.
void LayerMerger::sortEntries(const HoldSnapshot& hold) {
  std::array<int, kMaxLayerCount> layerStarts{};
  entryCount_ = 0;
  for (int layerIndex = 0; layerIndex < hold.layerCount; ++layerIndex) {
    layerStarts[layerIndex] = entryCount_;
    std::uint16_t partialIndex = 0;
    for (const Partial& partial : hold.layers[layerIndex].getPartials()) {
      entries_[entryCount_++] = {partial.frequencyHz, partial.power,
                                 static_cast<std::uint16_t>(layerIndex), partialIndex++};
    }
  }
  const auto getStart = [&](int layerIndex) {
    return layerIndex < hold.layerCount ? layerStarts[layerIndex] : entryCount_;
  };
  const auto isLower = [](const Entry& first, const Entry& second) {
    return first.frequencyHz < second.frequencyHz;
  };
  for (int runLength = 1; runLength < hold.layerCount; runLength *= 2) {
    for (int layerIndex = 0; layerIndex < hold.layerCount; layerIndex += 2 * runLength) {
      const auto begin = entries_.begin() + getStart(layerIndex);
      const auto middle = entries_.begin() + getStart(layerIndex + runLength);
      const auto end = entries_.begin() + getStart(layerIndex + 2 * runLength);
      std::merge(begin, middle, middle, end, scratch_.begin() + getStart(layerIndex), isLower);
    }
    entries_.swap(scratch_);
  }
}

bool LayerMerger::isMasked(int entryIndex) const {
  const Entry& entry = entries_[entryIndex];
  const auto masksEntry = [&entry](const Entry& other) {
    // Of two equal partials the newer one wins.
    return other.layerIndex != entry.layerIndex &&
           std::tie(other.power, other.layerIndex) > std::tie(entry.power, entry.layerIndex);
  };
  for (int index = entryIndex + 1; index < entryCount_; ++index) {
    if (entries_[index].frequencyHz > entry.frequencyHz * kFiftyCentsRatio) break;
    if (masksEntry(entries_[index])) return true;
  }
  for (int index = entryIndex - 1; index >= 0; --index) {
    if (entry.frequencyHz > entries_[index].frequencyHz * kFiftyCentsRatio) break;
    if (masksEntry(entries_[index])) return true;
  }
  return false;
}

}  // namespace nilas
