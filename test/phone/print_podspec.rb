# Evaluates the podspec at ARGV[0] without CocoaPods, and prints as JSON what it would compile.
require 'json'

module Pod
  class Spec
    attr_accessor :authors, :frameworks, :homepage, :license, :name, :platforms,
                  :pod_target_xcconfig, :source, :source_files, :summary, :version

    def initialize
      yield self
    end

    def dependency(_name); end
  end
end

require_relative '../../node_modules/react-native/scripts/cocoapods/helpers'

def min_ios_version_supported
  Helpers::Constants.min_ios_version_supported
end

def install_modules_dependencies(_spec); end

path = ARGV.fetch(0)
directory = File.dirname(path)
spec = eval(File.read(path), nil, File.expand_path(path))
search_paths = spec.pod_target_xcconfig.fetch('HEADER_SEARCH_PATHS')

puts JSON.generate(
  deploymentTarget: spec.platforms.fetch(:ios),
  includeDirectories: search_paths.gsub('$(PODS_TARGET_SRCROOT)', directory).scan(/"(.+?)"/).flatten,
  sourcePathsByPattern: Array(spec.source_files).to_h do |pattern|
    [pattern, Dir.glob(File.join(directory, pattern))]
  end
)
