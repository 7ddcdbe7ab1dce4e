const { withMainActivity } = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

const DROP_REPLAYED_INTENT = `    // Android replays the intent that began the task, whose invitation has been shown.
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(Intent(this, MainActivity::class.java).setAction(Intent.ACTION_MAIN))
    }
`;

const KEEP_NEW_INTENT = `  // In a restored task this comes before JavaScript listens, so it must be there to be asked for.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

`;

/**
 * Makes `Linking.getInitialURL` give the link that the user has just opened, and no older one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const kotlin = mod.modResults;
    for (const [place, text] of /** @type {[RegExp, string][]} */ ([
      [/(?=import android\.os\.Build)/, 'import android.content.Intent\n'],
      [/(?<=fun onCreate\(.*\n)/, DROP_REPLAYED_INTENT],
      [/(?= {2}override fun onCreate)/, KEEP_NEW_INTENT],
    ])) {
      kotlin.contents = replaceOnce(kotlin.contents, place, text);
    }
    return mod;
  });
