const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'wayside-import-intent',
    anchor: /^import android\.os\.Bundle/,
    newSrc: 'import android.content.Intent',
  },
  {
    tag: 'wayside-keep-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    tag: 'wayside-clear-stale-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`,
  },
];

/**
 * Makes "Open with" work after Android has ended the process of an app that is still in Recents.
 * Android then recreates the activity with its first intent, which would import that file again,
 * and passes a new file to `onNewIntent`, which React Native ignores until JavaScript has loaded.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const mainActivity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: mainActivity.contents, offset: 0, comment: '//' };
      mainActivity.contents = CodeGenerator.mergeContents(options).contents;
    }
    return modConfig;
  });
};
