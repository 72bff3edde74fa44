import { RUNS_SWEEPS } from './test/support/sweeps.ts';
import { WORKERS } from './test/support/workers.ts';

/** Libraries that publish only modules, or React Native's own syntax. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'make-plural',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  rootDir: 'apps/mobile',
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  // The presets stub the phone's network, so requests go through Node's instead.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
  setupFilesAfterEnv: [
    '<rootDir>/../../test/screens/native-modules.ts',
    '<rootDir>/../../test/screens/leave-nothing-running.ts',
  ],
});

export default {
  projects: (RUNS_SWEEPS ? ['ios', 'android'] : ['ios']).map(project),
  globalSetup: './test/screens/global-setup.js',
  globalTeardown: './test/screens/global-teardown.js',
  testTimeout: 180_000,
  maxWorkers: WORKERS,
};
