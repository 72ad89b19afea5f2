import { baseConfig } from '@tsugimeshi/client/baseConfig.cjs';

// Expo resolves the paths of assets, locales and plugins from this directory.
const config = JSON.parse(JSON.stringify(baseConfig), (_, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../client/') : value,
);

// Separate identifiers let a development build be installed beside the store's app.
export default {
  ...config,
  platforms: [...config.platforms, 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { favicon: '../client/assets/favicon.png' },
};
