const forbid = (...rules) => ({
  'no-restricted-imports': [
    'error',
    { patterns: rules.map(([group, message]) => ({ group, message })) },
  ],
});

const inFolders = (...names) =>
  names.flatMap(name => [`./${name}`, `./**/${name}`, `../**/${name}`]);

const development = [
  inFolders('dev', 'test', 'bench'),
  'Shipped code never imports development code; an entry point hands it in.',
];
const server = [
  [...inFolders('functions'), 'firebase-admin', 'firebase-functions'],
  'Only the server and its tools import this.',
];
const app = [
  [...inFolders('src'), 'react', 'react-native'],
  'Only the app imports this.',
];
const native = [inFolders('native'), 'Only entry points import src/native.'];
const firebase = [['firebase'], 'Firebase stays behind src/services/firebase.'];
const views = [
  inFolders('screens', 'components'),
  'Imports run from screens down.',
];
const data = [
  inFolders('store', 'services'),
  'Screens reach the store and services through hooks.',
];
const inApp = [development, server, native];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  overrides: [
    { files: ['domain/**'], rules: forbid(development, server, app, firebase) },
    { files: ['functions/**'], rules: forbid(development, app) },
    { files: ['tools/**', 'index.js'], rules: forbid(development) },
    { files: ['App.tsx', 'src/**'], rules: forbid(...inApp, firebase) },
    { files: ['src/screens/**'], rules: forbid(...inApp, firebase, data) },
    { files: ['src/hooks/**'], rules: forbid(...inApp, firebase, views) },
    {
      files: ['src/store/**', 'src/services/**'],
      rules: forbid(...inApp, views, [inFolders('hooks'), views[1]]),
    },
    { files: ['src/native/**'], rules: forbid(development, server, views) },
    {
      files: ['functions/**', 'tools/**', 'dev/**', 'test/**', 'bench/**'],
      env: { node: true, es2022: true },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, jest: true },
    },
  ],
};
