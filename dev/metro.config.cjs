const { createMetroConfig } = require('@tsugimeshi/client/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);
