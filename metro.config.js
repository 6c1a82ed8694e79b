const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These directories hold no JavaScript for the app, and the server's virtual environment is slow to crawl.
const IGNORED_DIRECTORIES = ['server', '.cache', 'test-results'];

function buildDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes this address into index.js, and Metro's cache key does not otherwise include it.
  cacheVersion: process.env.KAIZHANG_API_URL ?? 'metro-host',
  resolver: { blockList: IGNORED_DIRECTORIES.map(buildDirectoryPattern) },
});
