const { readFileSync } = require('node:fs');
const path = require('node:path');
const { env } = require('node:process');
const { parseEnv } = require('node:util');
const { getDefaultConfig } = require('expo/metro-config');

const settingNames = Object.keys(parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8')));

// Xcode and Gradle bundle through this file, so they cannot produce an app that would stop at launch.
const missingNames = settingNames.filter((name) => !env[name]);
if (missingNames.length > 0) throw new Error(`Set ${missingNames.join(', ')} in apps/mobile/.env`);

const config = getDefaultConfig(__dirname);

// Metro's cache key omits inlined variables, so a mainnet build could reuse the settings of a testnet build.
config.cacheVersion = JSON.stringify(settingNames.map((name) => env[name]));

module.exports = config;
