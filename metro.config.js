const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories hold no app code, and watching them slows Metro down.
const unwatchedDirectories = ['server', '.state', 'build'].map(
  name => new RegExp(`^${path.join(__dirname, name)}/`),
);
config.resolver.blockList = [
  config.resolver.blockList,
  unwatchedDirectories,
].flat();

module.exports = config;
