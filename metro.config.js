const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that link a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// An optional dependency of react-native-calendars, for an agenda list that the app does not use.
config.resolver.blockList = [config.resolver.blockList, /node_modules[\\/]moment[\\/]/].flat();

module.exports = config;
