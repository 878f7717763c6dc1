// A directory of src/ may import its own layer and any later one.
const APP_LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context', 'theme'],
  ['usecases'],
  ['services', 'sync'],
  ['repositories', 'api'],
  ['database'],
  ['device'],
  ['config'],
];
const TEST_FILE = '\\.test\\.tsx?$';

const matchDirectories = layers => `^src/(${layers.flat().join('|')})/`;
const forbidImport = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TEST_FILE, ...from },
  to,
});

module.exports = {
  forbidden: [
    ...APP_LAYERS.slice(1).map((layer, index) =>
      forbidImport(
        `layer-${layer[0]}`,
        { path: matchDirectories([layer]) },
        { path: matchDirectories(APP_LAYERS.slice(0, index + 1)) },
      ),
    ),
    forbidImport(
      'core-runs-in-node',
      { path: matchDirectories(APP_LAYERS.slice(2, 6)) },
      { path: '^src/navigation/|node_modules/(react|[^/]*react-native[^/]*)/' },
    ),
    forbidImport(
      'native-adapters-only-from-entry-point',
      { path: '^(App\\.tsx|src/(?!device/native/))' },
      { path: '^src/device/native/' },
    ),
    forbidImport(
      'domain-is-self-contained',
      { path: '^domain/' },
      { path: '^(src|server)/' },
    ),
    forbidImport(
      'no-node-modules-on-device',
      { path: '^(domain|src)/' },
      { dependencyTypes: ['core'] },
    ),
    forbidImport(
      'app-excludes-server',
      { path: '^src/' },
      { path: '^server/' },
    ),
    forbidImport(
      'server-excludes-app',
      { path: '^server/' },
      { path: '^src/' },
    ),
    forbidImport(
      'production-excludes-tooling',
      { path: '^(index\\.js|App\\.tsx|src/|domain/|server/)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbidImport(
      'no-runtime-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|^(dev|test|bench|scripts)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
