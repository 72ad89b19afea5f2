const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's Metro configuration with inline requires, so a module runs on its first use. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
