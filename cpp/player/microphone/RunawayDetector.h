#pragma once

namespace nilas {

/// RMS levels of the two ends of a possible feedback loop.
struct LoopLevels {
  float inputDb = -120.0f;
  float outputDb = -120.0f;
  bool isOutputAtFullScale = false;
};

/// Suspects feedback when the output is loud and the input has climbed above any level known to
/// come from the player. An attack comes from the player: the effect cannot rise that fast.
class RunawayDetector {
 public:
  void update(const LoopLevels& levels, float elapsedSec);
  bool isSuspicious(const LoopLevels& levels) const;
  /// Records that the player alone produced `inputDb`.
  void trustLevel(float inputDb);

 private:
  float trustedDb_ = -120.0f;
  float slewLimitedDb_ = -120.0f;
  float remainingAttackSec_ = 0.0f;
};

}  // namespace nilas
