const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves bottom-sheet to its source, as Metro does. Its CommonJS build fails under Jest. */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: manifest =>
      manifest.name === '@gorhom/bottom-sheet'
        ? {...manifest, main: manifest['react-native']}
        : manifest,
  });
