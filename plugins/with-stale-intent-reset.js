const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_SIGNATURE = 'override fun onCreate(savedInstanceState: Bundle?) {';

const INTENT_RESET = `
    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(this, MainActivity::class.java).setAction(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android recreates an activity with the intent that first launched it, and expo-linking and expo-sharing
 * report that intent as new. Without this reset, an old alert link would record "armed" at the current time.
 * A link or share that causes the recreation is not lost: it arrives through `onNewIntent`.
 */
module.exports = function withStaleIntentReset(expoConfig) {
  return withMainActivity(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(ON_CREATE_SIGNATURE)) {
      throw new Error(`MainActivity must contain "${ON_CREATE_SIGNATURE}"`);
    }
    if (!contents.includes(INTENT_RESET)) {
      config.modResults.contents = contents.replace(ON_CREATE_SIGNATURE, ON_CREATE_SIGNATURE + INTENT_RESET);
    }
    return config;
  });
};
