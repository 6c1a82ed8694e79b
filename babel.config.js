const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [REACT_NATIVE_PRESET],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { cwd: __dirname, alias: { '@': './app' } }],
    ['transform-inline-environment-variables', { include: ['KAIZHANG_API_URL'] }],
  ],
  overrides: [
    {
      // Jest loads an import on its first use, as Metro does, so a test file loads only the screens that it renders.
      include: './app',
      exclude: /\.test\.tsx?$/,
      env: { test: { presets: [[REACT_NATIVE_PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
