const path = require('node:path');

const nodeBuildOf = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          ...Object.values(preset.transform).find(Array.isArray)[1],
          presets: ['babel-preset-expo'],
          plugins: ['dynamic-import-node'],
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(\\.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-redux|@reduxjs|immer))',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', './src/testing/device.js'],
    setupFilesAfterEnv: ['./src/testing/eachTest.js'],
    // The browser builds would meet Jest's mock of XMLHttpRequest, and requests would falsely succeed.
    moduleNameMapper: { '^axios$': nodeBuildOf('axios', 'dist/node/axios.cjs'), '^ws$': nodeBuildOf('ws', 'index.js') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './src/testing/startServer.js',
  globalTeardown: './src/testing/stopServer.js',
  testTimeout: 120_000,
  // Jest would leave a core idle, which on two cores doubles the time.
  maxWorkers: '100%',
};
