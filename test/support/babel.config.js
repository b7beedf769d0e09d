const { inlineRequiresPlugin } = require('metro-transform-plugins');
const app = require('../../babel.config');

// Metro evaluates a module at its first use. Tests run the app's code the same way.
const likeMetro = {
  overrides: [
    {
      test: /[\\/]src[\\/]/,
      exclude: /node_modules|__tests__/,
      plugins: [inlineRequiresPlugin],
    },
  ],
};

module.exports = {
  presets: [likeMetro, ...app.presets],
  plugins: ['@babel/plugin-transform-dynamic-import', ...app.plugins],
};
