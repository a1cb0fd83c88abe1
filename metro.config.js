const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {resolveApiBaseUrl} = require('./scripts/resolveApiBaseUrl');

const config = getDefaultConfig(__dirname);

// Expo inlines only EXPO_PUBLIC_ variables, and Metro's cache key does not include their values.
process.env.EXPO_PUBLIC_API_BASE_URL = resolveApiBaseUrl(process.env);
config.cacheVersion = process.env.EXPO_PUBLIC_API_BASE_URL;

// These directories hold no app code, and watching them slows Metro down.
const unwatchedDirectories = ['server', '.state', 'build'].map(
  name => new RegExp(`^${path.join(__dirname, name)}/`),
);
config.resolver.blockList = [
  config.resolver.blockList,
  unwatchedDirectories,
].flat();

module.exports = config;
