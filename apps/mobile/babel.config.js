module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro resolves import() itself; Jest cannot.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
