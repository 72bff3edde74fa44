import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// React notes a stack for each element, and Jest asks for a hundred frames.
Error.stackTraceLimit = 10;

// Replies come from a real server in their own time, so tests wait for the screen, not for act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  useNetworkState: jest.fn(() => ({ isInternetReachable: true })),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
