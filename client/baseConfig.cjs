const { expo: staticConfig } = require('./app.json');
const { ios: englishPrompts } = require('./locales/en.json');
const { version } = require('./package.json');

/** The Expo configuration of both entries: app.json, with the version and the default prompts. */
exports.baseConfig = {
  ...staticConfig,
  version,
  ios: { ...staticConfig.ios, infoPlist: { ...staticConfig.ios.infoPlist, ...englishPrompts } },
};
