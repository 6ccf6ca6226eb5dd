#pragma once

#include <algorithm>

namespace nilas {

/// The first prime frame count of at least `seconds` and `minFrames`. Echoes of delays with
/// distinct prime lengths rarely coincide.
inline int findPrimeDelayFrames(double seconds, double sampleRate, int minFrames) {
  const auto isPrime = [](int number) {
    for (int divisor = 2; divisor * divisor <= number; ++divisor) {
      if (number % divisor == 0) return false;
    }
    return true;
  };
  int frames = std::max(minFrames, static_cast<int>(seconds * sampleRate));
  while (!isPrime(frames)) ++frames;
  return frames;
}

}  // namespace nilas
