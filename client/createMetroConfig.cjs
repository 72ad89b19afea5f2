const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's Metro configuration with inline requires, so a module runs on its first use. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async (_, { platform }) => ({
    transform: {
      // Expo's import transform defines a getter for each export, which adds 0.2 MB of Hermes
      // bytecode. Without it Babel transforms the modules, as it does in bare React Native and Jest.
      experimentalImportSupport: platform === 'web',
      inlineRequires: true,
    },
  });
  return config;
}

module.exports = { createMetroConfig };
