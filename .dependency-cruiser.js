// Each layer may import only the layers after it. See docs/architecture.md.
const LAYERS = ['App', 'navigation', 'scenes', 'features', 'data', 'services'];
const BASE_DIRECTORIES = 'theme|i18n|assets|utils|types';
const GENERATED_CLIENT = '^src/data/api/generated/';

function forbidImports(name, fromDirectories, toDirectories) {
  const from = {path: `^src/(${fromDirectories})`};
  return {
    name,
    severity: 'error',
    from,
    to: {path: `^src/(${toDirectories})`, pathNot: GENERATED_CLIENT},
  };
}

module.exports = {
  forbidden: [
    {name: 'no-cycle', severity: 'error', from: {}, to: {circular: true}},
    {
      name: 'no-unresolved-import',
      severity: 'error',
      from: {},
      to: {couldNotResolve: true},
    },
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        `${layer}-imports-downward`,
        layer,
        LAYERS.slice(0, index + 1).join('|'),
      ),
    ),
    forbidImports('components-take-props-only', 'components', LAYERS.join('|')),
    forbidImports(
      'base-imports-no-layer',
      BASE_DIRECTORIES,
      [...LAYERS, 'components'].join('|'),
    ),
    forbidImports('data-imports-no-component', 'data', 'components'),
    {
      name: 'generated-client-for-types-only',
      severity: 'error',
      from: {path: `^src/(components|services|${BASE_DIRECTORIES})`},
      to: {path: GENERATED_CLIENT, dependencyTypesNot: ['type-only']},
    },
    {
      name: 'scenes-are-independent',
      severity: 'error',
      from: {path: '^src/scenes/([^/]+)/'},
      to: {path: '^src/scenes/', pathNot: '^src/scenes/$1/'},
    },
    {
      name: 'only-entry-points-import-native-services',
      severity: 'error',
      from: {path: '^src/', pathNot: '^src/services/native/'},
      to: {path: '^(src/services/native|modules)/'},
    },
    {
      name: 'release-code-imports-no-tooling',
      severity: 'error',
      from: {path: '^(src/|index)'},
      to: {path: '^(dev|test|e2e|scripts)/'},
    },
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '\\.test\\.tsx?$'},
    tsPreCompilationDeps: true,
    tsConfig: {fileName: 'tsconfig.json'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'types', 'default'],
      mainFields: ['react-native', 'main', 'types'],
    },
  },
};
