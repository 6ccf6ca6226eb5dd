// Usage: render_reference MODE_INDEX OUTPUT
// Writes a fixed performance as 32-bit floats, for comparing builds for different instruction sets.

#include <fstream>
#include <string>

#include "EffectHost.h"

namespace nilas::test {
namespace {

/// Half a second of a harmonic tone that is loud enough to reach the limiter once it is layered.
StereoSignal generateNote(double fundamentalHz) {
  StereoSignal note = generateSilence(kSampleRate / 2);
  for (int harmonic = 1; harmonic <= 12; ++harmonic) {
    const StereoSignal tone = ToneGenerator(fundamentalHz * harmonic).generate(0.5);
    for (int frame = 0; frame < note.getFrameCount(); ++frame) {
      note.left[frame] += tone.left[frame];
      note.right[frame] += tone.right[frame] / static_cast<float>(harmonic);
    }
  }
  return note;
}

void renderPerformance(float modeIndex, std::ostream& stream) {
  Effect effect;
  setFullParameters(effect);
  setParameter(effect, ParameterId::mode, modeIndex);
  for (const double fundamentalHz : {220.0, 311.1, 392.0, 523.3}) {
    const StereoSignal output = processSignal(effect, generateNote(fundamentalHz));
    for (const std::vector<float>* channel : {&output.left, &output.right}) {
      stream.write(reinterpret_cast<const char*>(channel->data()),
                   static_cast<std::streamsize>(channel->size() * sizeof(float)));
    }
    tapFreeze(effect);
  }
}

}  // namespace
}  // namespace nilas::test

int main(int argumentCount, char** arguments) {
  if (argumentCount != 3) return 1;
  std::ofstream stream(arguments[2], std::ios::binary);
  nilas::test::renderPerformance(std::stof(arguments[1]), stream);
  return stream.flush() ? 0 : 1;
}
