#include "effect/output/OutputStage.h"

namespace nilas {

OutputStage::OutputStage(double sampleRate) {
  mixer_.prepare(sampleRate);
  limiter_.prepare(sampleRate);
  dryDelayFrames_ = kLatencySamples - kChunkSize - limiter_.getLookaheadFrames();
  leftDryDelay_.prepare(dryDelayFrames_);
  rightDryDelay_.prepare(dryDelayFrames_);
}

void OutputStage::reset() {
  leftDryDelay_.reset();
  rightDryDelay_.reset();
  mixer_.reset();
  limiter_.reset();
}

void OutputStage::process(const StereoChunk& dry, const StereoChunk& wet,
                          const Parameters& parameters, StereoChunk& output) {
  const float* dryLeft = leftDryDelay_.delayChunk(dry.left.data(), dryDelayFrames_);
  const float* dryRight = rightDryDelay_.delayChunk(dry.right.data(), dryDelayFrames_);
  mixer_.process(dryLeft, dryRight, wet, parameters, output);
  limiter_.process(output);
}

}  // namespace nilas
