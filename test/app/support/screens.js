import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import App from '../../../App';
import { pass } from './services';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has none.
delete Intl.PluralRules;

// The first test of a file also loads, and may have to compile, React Native.
jest.setTimeout(120_000);

export const wait = milliseconds => act(() => pass(milliseconds));

/** In steps, since React runs the effects of each only at its end. */
export const settle = async () => {
  for (let step = 0; step < 5; step++) {
    await wait(100);
  }
};

/** Starts the app as a new process would. */
export const launch = services => {
  render(<App services={{ ...services }} />);
  return settle();
};

export const happen = async event => {
  await act(async () => {
    event();
  });
  await settle();
};

export const tap = name => {
  fireEvent.press(
    screen.queryAllByLabelText(name)[0] ?? screen.getAllByText(name).at(-1),
  );
  return settle();
};

export const type = (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return settle();
};

/** Gives a function that lists every Text rendered from now on. */
export const recordTexts = () => {
  const drawn = [];
  Text.prototype.render.mockRestore?.();
  const { render: draw } = Text.prototype;
  jest.spyOn(Text.prototype, 'render').mockImplementation(function () {
    const { children, style } = this.props;
    drawn.push({ text: children, color: StyleSheet.flatten(style)?.color });
    return draw.call(this);
  });
  return () => drawn;
};
