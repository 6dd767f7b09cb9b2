const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates each module at its first use instead of at launch. A module that is needed only for its
// side effects must be imported without a binding, as in `src/writeDefinitions.ts`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
