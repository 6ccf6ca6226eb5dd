require 'json'

# Applies what the podspecs in cpp/ and plugin/ share. `include_directories` are relative to the
# repository root, and add to cpp/ and react-native-audio-api's headers.
#
# The podspecs list no headers: includes use full paths, and CocoaPods would offer names such as
# File.h to every other pod through its header maps.
def configure_nilas_pod(spec, include_directories: [])
  package = JSON.parse(File.read(File.join(__dir__, '..', 'package.json')))
  directories = ['cpp', 'node_modules/react-native-audio-api/common/cpp', *include_directories]

  spec.version = package['version']
  spec.platforms = { ios: min_ios_version_supported }
  # CocoaPods requires these of a local pod too, and never opens the addresses.
  spec.authors = 'Nilas'
  spec.license = 'Proprietary'
  spec.homepage = 'https://nilas.invalid'
  spec.source = { git: 'https://nilas.invalid/nilas.git' }

  spec.pod_target_xcconfig = {
    'CLANG_CXX_LANGUAGE_STANDARD' => 'c++20',
    # An unoptimized engine misses the audio deadline, so debug builds optimize it too.
    'GCC_OPTIMIZATION_LEVEL' => '3',
    'HEADER_SEARCH_PATHS' =>
      directories.map { |directory| "\"$(PODS_TARGET_SRCROOT)/../#{directory}\"" }.join(' ')
  }
end
