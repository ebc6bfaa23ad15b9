const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel compiles imports, as in bare React Native and in Jest. Expo's default transform emits a getter for each
// exported constant, which adds about 150 kB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
