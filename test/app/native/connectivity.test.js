import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../../src/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const [configuredAtImport] = NetInfo.configure.mock.lastCall;

test('switches the reachability check off before anyone listens', () => {
  expect(configuredAtImport.reachabilityShouldRun()).toBe(false);
});

test('reports each change in the kind of link once', () => {
  const seen = [];
  connectivity.watch(link => seen.push(link));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  ['wifi', 'wifi', 'cellular', 'vpn', 'none', 'unknown'].forEach(type =>
    report({ type, isInternetReachable: false }),
  );
  expect(seen).toEqual(['wifi', 'other', 'none', 'other']);
});
