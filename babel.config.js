module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module-resolver',
      {root: ['./src'], extensions: ['.ts', '.tsx'], cwd: __dirname},
    ],
  ],
};
