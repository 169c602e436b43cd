import { AppState } from 'react-native';
import { presence } from '../../../src/native/presence';

test.each([
  ['a system prompt', ['inactive', 'active'], []],
  [
    'a trip to another app',
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('%s', (_name, states, expected) => {
  const seen = [];
  presence.watch(inForeground => seen.push(inForeground));
  const [, report] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => report(state));
  expect(seen).toEqual(expected);
});
