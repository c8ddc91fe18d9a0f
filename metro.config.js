const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

/** The server has its own node_modules, and /build holds earlier bundles. */
const IGNORED_DIRECTORIES = ['server', 'build'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
