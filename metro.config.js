const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Native builds write thousands of files here, which Metro need not index or watch. */
const OUTPUT_DIRECTORIES = ['build', 'dist', 'android', 'ios'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern) },
});
