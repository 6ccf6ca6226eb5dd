// Generated from the TypeScript source by `npm run generate`. Do not edit.
// clang-format off
#pragma once

#include <array>
#include <cstdint>
#include "effect/ParameterInfo.h"

namespace nilas {

inline constexpr int kBinCount = 1025;
inline constexpr int kFrameSize = 2048;
inline constexpr int kHopSize = 512;
inline constexpr int kLatencySamples = 2048;
inline constexpr int kLongPressMs = 700;
inline constexpr int kMaxLayerCount = 8;
inline constexpr float kHighCutPushHz = 100.0f;

enum class Mode : std::uint8_t { freeze, smear, shimmer };
inline constexpr std::array kModeLabels{"Freeze", "Smear", "Shimmer"};
enum class Interval : std::uint8_t { oct, fifth, octFifth, twoOct };
inline constexpr std::array kIntervalLabels{"Octave", "Fifth", "Oct+5th", "2 Oct"};

enum class ParameterId : std::uint8_t { mode, layer, interval, regen, blur, sparkle, warp, motion, lowCutHz, highCutHz, tiltDb, reverb, size, damp, spread, width, mix, freeze, clear, bypass, fadeInSec, fadeOutSec, pitchSemitones, autoFreeze, autoFreezeSensitivity, momentary, undo, clearOnStart };
inline constexpr int kParameterCount = 28;

inline constexpr std::array<ParameterInfo, kParameterCount> kParameterTable{{
    {"mode", "Mode", "", ParameterKind::choice, ParameterCurve::linear, false, 0.0f, 2.0f, 0.0f, 0.0f, 0.0f, kModeLabels},
    {"layer", "Layer", "", ParameterKind::toggle, ParameterCurve::linear, false, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"interval", "Interval", "", ParameterKind::choice, ParameterCurve::linear, false, 0.0f, 3.0f, 0.0f, 0.0f, 0.0f, kIntervalLabels},
    {"regen", "Regen", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 0.95f, 0.5f, 0.0f, 0.0f, {}},
    {"blur", "Blur", "%", ParameterKind::number, ParameterCurve::square, false, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"sparkle", "Sparkle", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"warp", "Warp", "", ParameterKind::number, ParameterCurve::linear, false, -1.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"motion", "Motion", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.2f, 0.0f, 0.0f, {}},
    {"lowCutHz", "Low Cut", "Hz", ParameterKind::number, ParameterCurve::log, false, 20.0f, 2000.0f, 20.0f, 0.0f, 0.0f, {}},
    {"highCutHz", "High Cut", "Hz", ParameterKind::number, ParameterCurve::log, false, 1000.0f, 20000.0f, 20000.0f, 0.0f, 0.0f, {}},
    {"tiltDb", "Tilt", "dB", ParameterKind::number, ParameterCurve::linear, false, -6.0f, 6.0f, 0.0f, 0.0f, 0.0f, {}},
    {"reverb", "Reverb", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.25f, 0.0f, 0.0f, {}},
    {"size", "Size", "s", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.45f, 0.3f, 60.0f, {}},
    {"damp", "Damp", "Hz", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.35f, 20000.0f, 1000.0f, {}},
    {"spread", "Spread", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.3f, 0.0f, 0.0f, {}},
    {"width", "Width", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 2.0f, 1.0f, 0.0f, 0.0f, {}},
    {"mix", "Mix", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.5f, 0.0f, 0.0f, {}},
    {"freeze", "Freeze", "", ParameterKind::trigger, ParameterCurve::linear, true, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"clear", "Clear", "", ParameterKind::trigger, ParameterCurve::linear, true, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"bypass", "Bypass", "", ParameterKind::toggle, ParameterCurve::linear, true, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"fadeInSec", "Fade In", "s", ParameterKind::number, ParameterCurve::cubic, false, 0.0f, 20.0f, 0.0f, 0.0f, 0.0f, {}},
    {"fadeOutSec", "Fade Out", "s", ParameterKind::number, ParameterCurve::cubic, false, 0.0f, 20.0f, 0.2f, 0.0f, 0.0f, {}},
    {"pitchSemitones", "Pitch", "st", ParameterKind::number, ParameterCurve::linear, false, -24.0f, 24.0f, 0.0f, 0.0f, 0.0f, {}},
    {"autoFreeze", "Auto Freeze", "", ParameterKind::toggle, ParameterCurve::linear, false, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"autoFreezeSensitivity", "Sensitivity", "%", ParameterKind::number, ParameterCurve::linear, false, 0.0f, 1.0f, 0.5f, 0.0f, 0.0f, {}},
    {"momentary", "Momentary", "", ParameterKind::toggle, ParameterCurve::linear, false, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"undo", "Undo", "", ParameterKind::trigger, ParameterCurve::linear, true, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
    {"clearOnStart", "Clear on Start", "", ParameterKind::toggle, ParameterCurve::linear, true, 0.0f, 1.0f, 0.0f, 0.0f, 0.0f, {}},
}};

}  // namespace nilas
