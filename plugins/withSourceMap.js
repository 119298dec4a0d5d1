const { withXcodeProject } = require('expo/config-plugins');

/**
 * Hermes leaves over 1 MB of debug tables in the bundle unless it has a source map to put them in.
 * Android's build asks for one by itself, and Xcode's does only when this setting names a file.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return mod;
  });
