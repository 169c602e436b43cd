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
];

const project = (displayName, folders, settings) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/test/${folder}`),
  testMatch: ['**/*.test.[jt]s?(x)'],
  ...settings,
});

module.exports = {
  projects: [
    project('domain', ['domain'], onNode),
    project('app', ['app'], {
      preset: '@react-native/jest-preset',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${shipsUntranspiled.join('|')})/)`,
      ],
    }),
    // These need the emulators.
    project('server', ['functions', 'rules'], {
      ...onNode,
      setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    }),
  ],
};
