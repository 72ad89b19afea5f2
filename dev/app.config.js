import clientConfig from '@tsugimeshi/client/app.json' with { type: 'json' };

export default {
  ...clientConfig.expo,
  platforms: [...clientConfig.expo.platforms, 'web'],
};
