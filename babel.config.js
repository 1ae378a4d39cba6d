const PHONE_SOURCE = ['./app', './components', './hooks', './providers', './src', './widgets'];

function createPresets(options) {
  return [['babel-preset-expo', { jsxImportSource: 'nativewind', ...options }], 'nativewind/babel'];
}

module.exports = (api) => ({
  presets: createPresets(),
  // Jest has no inline requires. Lazy imports give tests the module evaluation order of the phone.
  overrides: api.env('test')
    ? [{ test: PHONE_SOURCE, presets: createPresets({ lazyImports: () => true }) }]
    : [],
});
