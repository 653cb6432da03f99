const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { default: plist } = require('@expo/plist');
const { withFinalizedMod } = require('expo/config-plugins');

/** expo-sharing has no option for its iOS extension's display name, which would be "expo-sharing-extension". */
module.exports = function withShareExtensionName(expoConfig) {
  return withFinalizedMod(expoConfig, ['ios', (config) => {
    const plistPath = path.join(config.modRequest.platformProjectRoot, 'expo-sharing-extension', 'Info.plist');
    const entries = plist.parse(readFileSync(plistPath, 'utf8'));
    writeFileSync(plistPath, plist.build({ ...entries, CFBundleDisplayName: config.name }));
    return config;
  }]);
};
