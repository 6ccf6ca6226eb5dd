// Generated from the TypeScript source by `npm run generate`. Do not edit.
// clang-format off
#pragma once

#include <array>
#include "common/FactoryPreset.h"

namespace nilas {

inline constexpr const char* kDefaultPresetId = "factory/default";

inline constexpr std::array<FactoryPreset, 16> kFactoryPresets{{
    {"factory/infinite-cathedral", "Infinite Cathedral", {0.0f, 0.0f, 0.0f, 0.5f, 0.015f, 0.0f, 0.1f, 0.35f, 45.0f, 9000.0f, 0.0f, 0.85f, 0.88f, 0.45f, 0.6f, 1.15f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/rising-aurora", "Rising Aurora", {2.0f, 0.0f, 1.0f, 0.82f, 0.0f, 0.2f, 0.0f, 0.5f, 90.0f, 7000.0f, 0.0f, 0.45f, 0.55f, 0.25f, 0.7f, 1.0f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/supermassive", "Supermassive", {2.0f, 0.0f, 0.0f, 0.8f, 0.05f, 0.0f, 0.0f, 0.6f, 35.0f, 6000.0f, -1.0f, 1.0f, 1.0f, 0.4f, 1.0f, 1.35f, 0.65f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, -12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/glass-bells", "Glass Bells", {2.0f, 0.0f, 3.0f, 0.35f, 0.0f, 0.5f, 0.35f, 0.6f, 110.0f, 9000.0f, 3.0f, 0.35f, 0.5f, 0.1f, 0.7f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/crystalline", "Crystalline", {2.0f, 0.0f, 2.0f, 0.6f, 0.0f, 0.35f, 0.3f, 0.3f, 220.0f, 8000.0f, 1.0f, 0.3f, 0.35f, 0.0f, 0.9f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/frozen-choir", "Frozen Choir", {0.0f, 0.0f, 0.0f, 0.5f, 0.04f, 0.0f, 0.5f, 0.75f, 70.0f, 4200.0f, 0.0f, 0.55f, 0.5f, 0.35f, 0.85f, 1.2f, 0.5f, 0.0f, 0.0f, 0.0f, 0.35f, 0.8f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/ghost-vox", "Ghost Vox", {0.0f, 0.0f, 0.0f, 0.5f, 0.16f, 0.0f, 0.3f, 0.9f, 200.0f, 3600.0f, 0.0f, 0.45f, 0.6f, 0.35f, 0.5f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.8f, 1.5f, 12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/vapor-trails", "Vapor Trails", {1.0f, 0.0f, 0.0f, 0.5f, 0.12f, 0.0f, 0.0f, 0.4f, 50.0f, 20000.0f, 1.5f, 0.9f, 0.75f, 0.2f, 0.8f, 1.3f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/nebula", "Nebula", {0.0f, 0.0f, 0.0f, 0.5f, 0.55f, 0.0f, 0.3f, 0.9f, 120.0f, 20000.0f, 3.0f, 0.7f, 0.8f, 0.2f, 1.0f, 1.3f, 0.6f, 0.0f, 0.0f, 0.0f, 1.0f, 2.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/granular-dust", "Granular Dust", {1.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.8f, 0.8f, 1.0f, 300.0f, 7000.0f, 0.0f, 0.3f, 0.3f, 0.15f, 1.0f, 1.0f, 0.38f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 24.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/shimmer-wash", "Shimmer Wash", {2.0f, 0.0f, 0.0f, 0.85f, 0.06f, 0.0f, 0.0f, 0.3f, 100.0f, 8000.0f, 0.0f, 0.8f, 0.72f, 0.2f, 0.8f, 1.0f, 0.6f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/dark-matter", "Dark Matter", {2.0f, 0.0f, 1.0f, 0.3f, 0.15f, 0.0f, -0.2f, 0.7f, 20.0f, 1000.0f, -3.0f, 0.6f, 0.8f, 0.9f, 0.5f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, -12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/sub-bloom", "Sub Bloom", {0.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.25f, 0.0f, 0.3f, 20.0f, 1200.0f, -4.5f, 0.15f, 0.45f, 0.7f, 0.1f, 0.8f, 0.5f, 0.0f, 0.0f, 0.0f, 1.5f, 2.0f, -12.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/slow-tide", "Slow Tide", {0.0f, 0.0f, 0.0f, 0.5f, 0.09f, 0.0f, -0.15f, 1.0f, 40.0f, 3000.0f, 0.0f, 0.35f, 0.65f, 0.55f, 0.6f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 3.0f, 6.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/chord-builder", "Chord Builder", {0.0f, 1.0f, 0.0f, 0.5f, 0.0f, 0.28f, 0.0f, 0.1f, 35.0f, 6000.0f, 0.0f, 0.15f, 0.35f, 0.35f, 0.45f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
    {"factory/default", "Default", {0.0f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.2f, 20.0f, 20000.0f, 0.0f, 0.25f, 0.45f, 0.35f, 0.3f, 1.0f, 0.5f, 0.0f, 0.0f, 0.0f, 0.0f, 0.2f, 0.0f, 0.0f, 0.5f, 0.0f, 0.0f, 0.0f}},
}};

}  // namespace nilas
