const { withNativeWind } = require('nativewind/metro');

const createBaseConfig = require('./metro.base.config');

module.exports = withNativeWind(createBaseConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
