#include "player/Player.h"

#include <algorithm>

namespace nilas {
namespace {

constexpr double kSnapshotRateHz = 60.0;
constexpr double kMeterReleaseSeconds = 0.1;
constexpr StereoChunk kSilentChunk{};

}  // namespace

Player::Player(double sampleRate)
    : sources_(sampleRate),
      effect_(sampleRate),
      feedbackGuard_(sampleRate),
      monitorMixer_(sampleRate),
      recordingMixer_(sampleRate),
      recordingTap_(sampleRate),
      outputFade_(sampleRate),
      inputMeter_(sampleRate, kMeterReleaseSeconds),
      outputMeter_(sampleRate, kMeterReleaseSeconds),
      gestureLog_(effect_, sources_),
      snapshotIntervalFrames_(static_cast<int>(sampleRate / kSnapshotRateHz)) {
  outputFade_.setOpen(true);
}

bool Player::pushCommand(const Command& command) {
  return commands_.push(command);
}

const PlayerSnapshot& Player::readSnapshot() {
  return snapshots_.readLatest();
}

const HoldSnapshot& Player::readHold(HoldKind kind) {
  return holds_.readHold(kind);
}

bool Player::pushSongChunk(const SongChunk& chunk) {
  return sources_.getSong().pushChunk(chunk);
}

RecordingTap& Player::getRecordingTap() {
  return recordingTap_;
}

bool Player::process(const float* const* inputs, int inputChannelCount, float* outputLeft,
                     float* outputRight, int frameCount) {
  Command command;
  while (commands_.pop(command)) applyCommand(command);

  StereoChunk output;
  for (int offset = 0; offset < frameCount; offset += kChunkSize) {
    const int chunkSize = std::min(kChunkSize, frameCount - offset);
    renderChunk({inputs, inputChannelCount, offset}, output, chunkSize);
    std::copy_n(output.left.begin(), chunkSize, outputLeft + offset);
    std::copy_n(output.right.begin(), chunkSize, outputRight + offset);
  }

  framesSinceSnapshot_ += frameCount;
  if (framesSinceSnapshot_ < snapshotIntervalFrames_) return false;
  framesSinceSnapshot_ %= snapshotIntervalFrames_;
  publishSnapshot();
  return true;
}

void Player::applyCommand(const Command& command) {
  gestureLog_.observeCommand(command);
  applyEffectCommand(command, effect_);
  sources_.applyCommand(command);
  holds_.applyCommand(command);
  if (command.type == CommandType::setMonitor) monitor_ = command.first != 0.0;
  if (command.type == CommandType::setMuted) outputFade_.setOpen(command.first == 0.0);
}

void Player::renderChunk(const InputChannels& inputs, StereoChunk& output, int frameCount) {
  StereoChunk input;
  sources_.render(inputs, input, frameCount);
  inputMeter_.update(findPeakLevel(input, frameCount), frameCount);
  holds_.followPass(sources_.getSong().getPosition().passIndex, effect_);

  const Parameters& parameters = effect_.getParameters();
  const bool isMicrophone = sources_.getSource() == Source::mic;
  feedbackGuard_.setEnabled(isMicrophone && sources_.isAudible() &&
                            parameters.getMode() == Mode::smear);
  StereoChunk ducked = input;
  feedbackGuard_.duckInput(ducked, frameCount);

  // The microphone's dry signal bypasses the effect, whose latency a player would hear as an echo.
  effect_.setDryMuted(isMicrophone);
  effect_.process(ducked.left.data(), ducked.right.data(), output.left.data(), output.right.data(),
                  frameCount);
  const StereoChunk& dry = isMicrophone ? ducked : kSilentChunk;
  const float dryGain = isMicrophone ? parameters.getDryGain() : 0.0f;

  StereoChunk recorded = output;
  recordingMixer_.process(dry, dryGain, recorded, frameCount);
  recordingTap_.write(recorded, frameCount);

  monitorMixer_.process(dry, monitor_ ? dryGain : 0.0f, output, frameCount);
  outputFade_.process(output, frameCount);
  feedbackGuard_.probeLoop(input, output, frameCount, parameters.get(ParameterId::blur));
  outputMeter_.update(findPeakLevel(output, frameCount), frameCount);
}

void Player::publishSnapshot() {
  // The hold goes first, so that whoever reads a frozen status can also read its hold.
  holds_.publishCurrentHold(effect_);

  PlayerSnapshot& snapshot = snapshots_.getWriteSlot();
  PlayerStatus& status = snapshot.status;
  const EffectStatus effectStatus = effect_.getStatus();
  status.frozen = static_cast<double>(effectStatus.frozen);
  status.clearing = static_cast<double>(effectStatus.clearing);
  status.canUndo = static_cast<double>(effectStatus.canUndo);
  status.layerCount = effectStatus.layerCount;
  status.silentCaptureCount = effectStatus.silentCaptureCount;
  status.inputPeak = inputMeter_.getLevel();
  status.outputPeak = outputMeter_.getLevel();
  status.microphoneAudible =
      static_cast<double>(sources_.getSource() == Source::mic && sources_.isAudible());
  status.feedbackDucked = static_cast<double>(feedbackGuard_.isDucking());
  status.songGeneration = sources_.getSong().getPosition().generation;
  status.songPositionSec = sources_.getSong().getPosition().timeSec;
  status.songEndCount = sources_.getSongEndCount();
  gestureLog_.writeStatus(status);
  effect_.readSpectrum(snapshot.spectrum);
  snapshots_.publish();
}

}  // namespace nilas
