import type { MouseEvent } from 'react';
import type { MapPinProps } from '../../src/services/phone';
import { brandColors } from '../../src/theme/colors';

const CENTRE = { lat: -6.91474, lng: 107.60981 };
const DEGREES_PER_UNIT = 0.00002;
const FILL_PARENT = { width: '100%', height: '100%', cursor: 'crosshair' };

const PALETTES = {
  light: {
    land: '#E9ECE6',
    park: '#CDE7CF',
    water: '#BBD8F5',
    road: '#FFFFFF',
    avenue: '#FFE2A3',
  },
  dark: {
    land: '#222A37',
    park: '#1F3A2C',
    water: '#1B3354',
    road: '#39445A',
    avenue: '#65522A',
  },
};

/** An imaginary neighbourhood, so that no map tile is ever loaded. */
const DrawnMap = ({ pin, onChange, label, dark }: MapPinProps) => {
  const { land, park, water, road, avenue } = PALETTES[dark ? 'dark' : 'light'];
  const place = ({
    clientX,
    clientY,
    currentTarget,
  }: MouseEvent<SVGSVGElement>) => {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onChange?.({
      lat: CENTRE.lat - y * DEGREES_PER_UNIT,
      lng: CENTRE.lng + x * DEGREES_PER_UNIT,
    });
  };
  const x = ((pin?.lng ?? 0) - CENTRE.lng) / DEGREES_PER_UNIT;
  const y = (CENTRE.lat - (pin?.lat ?? 0)) / DEGREES_PER_UNIT;
  const inView = Math.abs(x) < 200 && Math.abs(y) < 100;
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox="-200 -100 400 200"
      preserveAspectRatio="xMidYMid slice"
      style={FILL_PARENT}
      onClick={place}
    >
      <rect x={-200} y={-100} width={400} height={200} fill={land} />
      <path d="M38-62l64 5-4 46-66-6zM-150 30l58 5-4 48-60-6z" fill={park} />
      <g fill="none">
        <path
          d="M130-110c-10 60 60 90 20 220"
          stroke={water}
          strokeWidth={16}
        />
        <path
          d="M-210-86l420 34M-210 18l420 36M-210 78l420 36M-140-110l-24 220M-74-110l-22 220M36-110l-22 220M112-110l-18 220"
          stroke={road}
          strokeWidth={6}
        />
        <path
          d="M-210-36L210 4M-14-110l-26 220"
          stroke={avenue}
          strokeWidth={10}
        />
      </g>
      {pin && (
        <g transform={inView ? `translate(${x} ${y})` : undefined}>
          <path
            d="M0 0c-9-12-14-17-14-25a14 14 0 0 1 28 0c0 8-5 13-14 25z"
            fill={brandColors.primary}
            stroke={brandColors.night}
            strokeWidth={2}
          />
          <circle cy={-25} r={5} fill={brandColors.night} />
        </g>
      )}
    </svg>
  );
};

export default DrawnMap;
