#pragma once

#include <functional>

// All that react-native-audio-api's headers need of fbjni.
namespace facebook::jni {

struct ThreadScope {
  static void WithClassLoader(std::function<void()>&& runnable);
};

}  // namespace facebook::jni
