import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapPin } from '../../../src/native/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const bandung = { lat: -6.9, lng: 107.6 };
const coordinate = { latitude: -6.9, longitude: 107.6 };
const mapWith = props => (
  <MapPin label="Map" dark={false} pin={null} {...props} />
);
const tap = action =>
  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { action, coordinate },
  });

beforeEach(() => mockAnimateToRegion.mockClear());

test('starts with Indonesia in view, from Sabang to Merauke', () => {
  render(mapWith());
  const { longitude, longitudeDelta } =
    screen.getByLabelText('Map').props.initialRegion;
  expect(longitude - longitudeDelta / 2).toBeLessThan(95.3);
  expect(longitude + longitudeDelta / 2).toBeGreaterThan(140.4);
});

test('a tap places the pin and leaves the view alone', () => {
  const onChange = jest.fn();
  render(mapWith({ onChange }));
  tap('press');
  screen.rerender(mapWith({ onChange, pin: bandung }));
  tap('marker-press');

  expect(onChange.mock.calls).toEqual([[bandung]]);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(
    coordinate,
  );
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('moves to a pin that came from elsewhere', () => {
  render(mapWith());
  screen.rerender(mapWith({ pin: bandung }));
  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    expect.objectContaining(coordinate),
  );
});

test('takes no touches without onChange', () => {
  render(mapWith({ pin: bandung }));
  expect(screen.root.props.pointerEvents).toBe('none');
});

test.each([
  ['android', '', false],
  ['android', 'a-key', true],
  ['ios', '', true],
])('%s with the key "%s" has a map: %s', (OS, androidApiKey, expected) => {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS } }));
  jest.doMock('../../../src/native/map/PinMap', () => ({}));
  jest.doMock('../../../src/config/maps.json', () => ({ androidApiKey }));
  expect(require('../../../src/native/map').MapPin !== null).toBe(expected);
});
