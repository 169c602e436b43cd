import { addDays, type Day } from './calendar';
import { limits } from './limits';

export interface Pin {
  lat: number;
  lng: number;
}

export const preferredDateRange = (today: Day): { min: Day; max: Day } => ({
  min: addDays(today, 1),
  max: addDays(today, limits.installationDaysAhead),
});

/** A box around Indonesia. */
export const SERVICE_AREA = {
  lat: { min: -11.5, max: 6.5 },
  lng: { min: 94.5, max: 141.5 },
} as const;

export const isInServiceArea = (pin: Pin): boolean =>
  (['lat', 'lng'] as const).every(
    axis =>
      pin[axis] >= SERVICE_AREA[axis].min &&
      pin[axis] <= SERVICE_AREA[axis].max,
  );

/** A Google Maps place link has the pin here; its `@` pair is the view's centre. */
const PLACE_PIN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const DECIMAL_PAIR = /(-?\d+[.,]\d+)(?:[\s,;+]|%2C|%20)+(-?\d+[.,]\d+)/i;

/**
 * Reads decimal coordinates as map apps copy them: with decimal points or
 * commas, bare or inside a link. Indonesia's latitudes and longitudes do not
 * overlap, so either order is understood.
 */
export const parseCoordinates = (text: string): Pin | null => {
  const found =
    PLACE_PIN.exec(text) ??
    DECIMAL_PAIR.exec(text.replace(/[\u2212\u2013]/g, '-'));
  const [first = NaN, second = NaN] =
    found?.slice(1).map(number => Number(number.replace(',', '.'))) ?? [];
  const readings = [
    { lat: first, lng: second },
    { lat: second, lng: first },
  ];
  return readings.find(isInServiceArea) ?? null;
};
