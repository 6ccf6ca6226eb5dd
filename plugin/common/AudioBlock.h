#pragma once

namespace nilas {

/// A host's buffers. A mono side names the same buffer twice. Outputs may alias inputs.
struct AudioBlock {
  const float* inputLeft;
  const float* inputRight;
  float* outputLeft;
  float* outputRight;
  int frameCount;

  /// Both channel counts must be 1 or more. Channels after the second are not used.
  static AudioBlock fromChannels(const float* const* inputs, int inputCount, float* const* outputs,
                                 int outputCount, int frameCount) {
    return {inputs[0], inputs[inputCount > 1 ? 1 : 0], outputs[0], outputs[outputCount > 1 ? 1 : 0],
            frameCount};
  }

  /// The frames from `startFrame` up to `endFrame`.
  AudioBlock getRange(int startFrame, int endFrame) const {
    return {inputLeft + startFrame, inputRight + startFrame, outputLeft + startFrame,
            outputRight + startFrame, endFrame - startFrame};
  }
};

}  // namespace nilas
