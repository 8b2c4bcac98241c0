const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app needs time zones for the years around now only: 41 KB in place of 733 KB.
const SMALLER = { 'moment-timezone': 'moment-timezone/builds/moment-timezone-with-data-10-year-range' };
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, SMALLER[name] ?? name, platform);

module.exports = config;
