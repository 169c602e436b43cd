import {
  isInServiceArea,
  parseCoordinates,
  preferredDateRange,
} from '../../domain/installation';

test('a preferred date runs from tomorrow to 90 days ahead', () => {
  expect(preferredDateRange('2027-12-31')).toEqual({
    min: '2028-01-01',
    max: '2028-03-30',
  });
});

test.each([
  ['Sabang', 5.89, 95.32],
  ['Merauke', -8.49, 140.4],
  ['Rote', -10.9, 122.9],
])('%s is in the service area', (_, lat, lng) => {
  expect(isInServiceArea({ lat, lng })).toBe(true);
});

test.each([
  '-6.2088, 106.8456',
  '(-6.2088,106.8456)',
  '-6,2088, 106,8456',
  '-6,2088 106,8456',
  '\u22126.2088; 106.8456',
  '106.8456, -6.2088',
  'geo:-6.2088,106.8456?z=17',
  'https://www.google.com/maps/@-6.2088,106.8456,17z',
  'https://maps.google.com/maps?q=-6.2088%2C106.8456&z=17',
  'https://www.google.com/maps/search/-6.2088,+106.8456',
  'https://www.google.com/maps/place/Rumah/@-6.21,106.83,15z/data=!8m2!3d-6.2088!4d106.8456',
])('coordinates are read from %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: -6.2088, lng: 106.8456 });
});

test.each([
  '',
  'Jl. Melati 6, RT 106',
  '-6.2088',
  '51.5072, -0.1276',
  '1106.8456, -6.2088',
])('%j gives no pin', text => {
  expect(parseCoordinates(text)).toBeNull();
});
