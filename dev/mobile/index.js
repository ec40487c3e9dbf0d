const { Platform } = require('react-native');

// `require` keeps the native modules, some of which fail on import in a browser, from being evaluated there.
if (Platform.OS === 'web') require('./src/browser/main');
else require('./src/device-main');
