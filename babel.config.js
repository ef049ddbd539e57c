module.exports = {
  presets: ['babel-preset-expo'],
  // Jest's CommonJS runtime does not support `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
