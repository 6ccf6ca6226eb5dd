// Generated from the TypeScript source by `npm run generate`. Do not edit.
// clang-format off
#pragma once

#include <array>
#include "common/FactoryPreset.h"

namespace nilas {

inline constexpr const char* kDefaultPresetId = "factory/default";

inline constexpr std::array<FactoryPreset, 16> kFactoryPresets{{
    {"factory/infinite-cathedral", "Infinite Cathedral", {0.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.35f, 60.0f, 9000.0f, 0.0f, 0.8f, 0.88f, 0.45f, 0.6f, 1.2f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/rising-aurora", "Rising Aurora", {2.0f, 0.0f, 1.0f, 0.8f, 0.0f, 0.0f, 0.0f, 0.5f, 120.0f, 20000.0f, 0.0f, 0.55f, 0.7f, 0.35f, 0.7f, 1.0f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/supermassive", "Supermassive", {2.0f, 0.0f, 0.0f, 0.4f, 0.06f, 0.0f, -0.3f, 0.6f, 20.0f, 20000.0f, -2.0f, 1.0f, 1.0f, 0.35f, 1.0f, 1.4f, 0.65f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/glass-bells", "Glass Bells", {2.0f, 0.0f, 3.0f, 0.3f, 0.0f, 0.6f, 0.0f, 0.2f, 250.0f, 20000.0f, 3.0f, 0.4f, 0.55f, 0.1f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/crystalline", "Crystalline", {2.0f, 0.0f, 2.0f, 0.7f, 0.0f, 0.35f, 0.4f, 0.2f, 200.0f, 20000.0f, 4.0f, 0.3f, 0.45f, 0.0f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/frozen-choir", "Frozen Choir", {0.0f, 0.0f, 0.0f, 0.5f, 0.02f, 0.0f, 0.25f, 0.7f, 140.0f, 5000.0f, 0.0f, 0.55f, 0.55f, 0.35f, 0.8f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/ghost-vox", "Ghost Vox", {0.0f, 0.0f, 0.0f, 0.5f, 0.15f, 0.0f, 0.6f, 0.8f, 260.0f, 6000.0f, 0.0f, 0.5f, 0.6f, 0.35f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/vapor-trails", "Vapor Trails", {1.0f, 0.0f, 0.0f, 0.5f, 0.6f, 0.0f, 0.0f, 0.2f, 150.0f, 20000.0f, 2.0f, 0.7f, 0.7f, 0.35f, 0.8f, 1.0f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/nebula", "Nebula", {0.0f, 0.0f, 0.0f, 0.5f, 0.5f, 0.0f, 0.0f, 0.9f, 20.0f, 20000.0f, 0.0f, 0.7f, 0.8f, 0.35f, 1.0f, 1.4f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/granular-dust", "Granular Dust", {1.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.7f, 0.7f, 1.0f, 250.0f, 20000.0f, 5.0f, 0.2f, 0.25f, 0.35f, 1.0f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/shimmer-wash", "Shimmer Wash", {2.0f, 0.0f, 0.0f, 0.85f, 0.04f, 0.0f, 0.0f, 0.2f, 100.0f, 20000.0f, 0.0f, 0.8f, 0.75f, 0.15f, 0.8f, 1.0f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/dark-matter", "Dark Matter", {0.0f, 0.0f, 0.0f, 0.5f, 0.03f, 0.0f, 0.0f, 0.6f, 20.0f, 1500.0f, -2.0f, 0.6f, 0.8f, 0.85f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, -24.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/sub-bloom", "Sub Bloom", {0.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.25f, 0.0f, 0.2f, 20.0f, 1200.0f, -3.0f, 0.2f, 0.45f, 0.35f, 0.1f, 0.6f, 0.5f, 0.0f, 0.0f, 0.0f, 1.5f, 2.0f, -12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/slow-tide", "Slow Tide", {0.0f, 0.0f, 0.0f, 0.5f, 0.08f, 0.0f, 0.0f, 1.0f, 20.0f, 4000.0f, 0.0f, 0.45f, 0.65f, 0.35f, 0.6f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 3.0f, 6.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/chord-builder", "Chord Builder", {0.0f, 1.0f, 0.0f, 0.5f, 0.0f, 0.15f, 0.0f, 0.1f, 70.0f, 20000.0f, 0.0f, 0.15f, 0.35f, 0.35f, 0.45f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/default", "Default", {0.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.2f, 20.0f, 20000.0f, 0.0f, 0.25f, 0.45f, 0.35f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
}};

}  // namespace nilas
