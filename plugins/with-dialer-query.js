const { withAndroidManifest } = require('expo/config-plugins');

/** Since Android 11, `canOpenURL('tel:')` is false unless the manifest declares this query. */
module.exports = function withDialerQuery(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    config.modResults.manifest.queries.push({
      intent: [{
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': 'tel' } }],
      }],
    });
    return config;
  });
};
