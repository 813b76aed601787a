const { getDefaultConfig } = require('expo/metro-config');

/**
 * Returns the Metro configuration that the phone and the preview share. `inlineRequires` evaluates
 * a module on first use, which keeps SheetJS, statistics and cryptography out of start-up.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
