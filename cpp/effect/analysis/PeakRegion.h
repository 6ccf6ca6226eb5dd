#pragma once

#include <numeric>

namespace nilas {

/// The bins around one peak of a power spectrum, from one valley up to the next.
struct PeakRegion {
  int beginBin;
  int peakBin;
  int endBin;
  /// The sum over its bins.
  float power;
};

/// Calls `visit` with each region in ascending order. The regions cover all `binCount` bins.
template <typename Visitor>
void forEachPeakRegion(const float* power, int binCount, const Visitor& visit) {
  int beginBin = 0;
  while (beginBin < binCount) {
    int peakBin = beginBin;
    while (peakBin + 1 < binCount && power[peakBin + 1] > power[peakBin]) ++peakBin;
    int endBin = peakBin + 1;
    while (endBin < binCount && power[endBin] <= power[endBin - 1]) ++endBin;
    // A valley's bin belongs to its stronger neighbour.
    if (endBin < binCount && power[endBin] > power[endBin - 2]) --endBin;
    visit(PeakRegion{beginBin, peakBin, endBin,
                     std::accumulate(power + beginBin, power + endBin, 0.0f)});
    beginBin = endBin;
  }
}

}  // namespace nilas
