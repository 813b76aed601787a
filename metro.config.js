const { createMetroConfig } = require('./scripts/create-metro-config.cjs');

module.exports = createMetroConfig(__dirname);
