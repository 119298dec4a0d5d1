/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

/** The one Metro set-up, for the folder of any entry point. It swaps no module. */
module.exports = function metroConfigFor(entryFolder, { inlineRequires = true } = {}) {
  const config = getDefaultConfig(entryFolder);
  // Without this, an entry point below the root would not see edits outside its own folder.
  config.watchFolders = [__dirname];
  // A module runs when it is first used, so the importers and the PDF cost nothing at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires },
  });
  return config;
};
