const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        retainLines: true,
        presets: [
          [
            '@babel/preset-env',
            { targets: { node: 'current' }, modules: 'commonjs' },
          ],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const shipsUntranspiled = [
  '(@react-native[^/]*|react-native[^/]*)',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'firebase',
  '@firebase/(functions|util)',
];

const onPhone = platform => ({
  preset: '@react-native/jest-preset',
  // As in Metro, `./Thing` is Thing.android.js or Thing.ios.js where there is one.
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${shipsUntranspiled.join('|')})/)`,
  ],
});

const project = (displayName, folders, settings) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/test/${folder}`),
  testMatch: ['**/*.test.[jt]s?(x)'],
  ...settings,
});

module.exports = {
  projects: [
    project('domain', ['domain'], onNode),
    project('app', ['app'], onPhone('ios')),
    project('android', ['app/bothPlatforms'], onPhone('android')),
    // These need the emulators.
    project('server', ['functions', 'rules'], {
      ...onNode,
      setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    }),
  ],
};
