const { env } = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's cache key omits inlined variables, so a mainnet build could reuse the settings of a testnet build.
config.cacheVersion = JSON.stringify(
  Object.entries(env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
