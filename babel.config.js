module.exports = (api) => {
  // Jest has no inline requires. Lazy imports give tests the module evaluation order of the phone.
  const lazyImports = api.env('test') ? (specifier) => specifier.startsWith('@/') : undefined;
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }], 'nativewind/babel'],
  };
};
