module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Outlining moves callbacks out of worklets, where the UI thread cannot call them.
      { 'react-compiler': { environment: { enableFunctionOutlining: false } } },
    ],
  ],
}
