#pragma once

#include <NilasSpecsJSI.h>

#include <optional>
#include <string>
#include <vector>

/// The C++ field types of the structs in src/audio/native/specs/NativeNilasPlayer.ts.
namespace nilas::spec {

using PcmLayout = facebook::react::NativeNilasPlayerPcmLayout<double, int, double, double, int,
                                                              std::string, bool>;
using FlacLayout =
    facebook::react::NativeNilasPlayerFlacLayout<double, int, std::vector<int>, double, int, int>;
using SongFile =
    facebook::react::NativeNilasPlayerSongFile<std::string, std::string, std::optional<PcmLayout>,
                                               std::optional<FlacLayout>>;
using SongProbe =
    facebook::react::NativeNilasPlayerSongProbe<double, double, int, std::optional<std::string>>;
using SongGap = facebook::react::NativeNilasPlayerSongGap<double, double>;
using DecodedExtent = facebook::react::NativeNilasPlayerDecodedExtent<double, std::vector<SongGap>>;
using StreamFailure = facebook::react::NativeNilasPlayerStreamFailure<double, std::string>;
using FileExport =
    facebook::react::NativeNilasPlayerFileExport<std::string, std::string, int, std::vector<double>,
                                                 std::optional<SongFile>>;

}  // namespace nilas::spec

namespace facebook::react {

template <>
struct Bridging<nilas::spec::PcmLayout>
    : NativeNilasPlayerPcmLayoutBridging<nilas::spec::PcmLayout> {};
template <>
struct Bridging<nilas::spec::FlacLayout>
    : NativeNilasPlayerFlacLayoutBridging<nilas::spec::FlacLayout> {};
template <>
struct Bridging<nilas::spec::SongFile> : NativeNilasPlayerSongFileBridging<nilas::spec::SongFile> {
};
template <>
struct Bridging<nilas::spec::SongProbe>
    : NativeNilasPlayerSongProbeBridging<nilas::spec::SongProbe> {};
template <>
struct Bridging<nilas::spec::SongGap> : NativeNilasPlayerSongGapBridging<nilas::spec::SongGap> {};
template <>
struct Bridging<nilas::spec::DecodedExtent>
    : NativeNilasPlayerDecodedExtentBridging<nilas::spec::DecodedExtent> {};
template <>
struct Bridging<nilas::spec::StreamFailure>
    : NativeNilasPlayerStreamFailureBridging<nilas::spec::StreamFailure> {};
template <>
struct Bridging<nilas::spec::FileExport>
    : NativeNilasPlayerFileExportBridging<nilas::spec::FileExport> {};

}  // namespace facebook::react
