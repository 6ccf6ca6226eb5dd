#pragma once

namespace nilas {

/// A host's buffers. A mono side names the same buffer twice. Outputs may alias inputs.
struct AudioBlock {
  const float* inputLeft;
  const float* inputRight;
  float* outputLeft;
  float* outputRight;
  int frameCount;

  /// The frames from `startFrame` up to `endFrame`, for splitting a block at its events.
  AudioBlock getRange(int startFrame, int endFrame) const {
    return {inputLeft + startFrame, inputRight + startFrame, outputLeft + startFrame,
            outputRight + startFrame, endFrame - startFrame};
  }
};

}  // namespace nilas
