const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_INTENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * Android hands an activity its first intent again after a restore from Recents or a change of text
 * size, which would offer an old import once more. Only native code can tell that from a new tap.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'launch-intent-once',
      comment: '    //',
    }).contents;
    return mod;
  });
