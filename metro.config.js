const { createMetroConfig } = require('./metro.base.config');

module.exports = createMetroConfig(__dirname);
