module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot evaluate the import() calls behind React.lazy.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
