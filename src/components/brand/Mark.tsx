import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme/colors';

const { night, primary, onNight } = brandColors;

const Mark = ({ size }: { size: number }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    <Rect width={48} height={48} rx={14} fill={night} />
    <Circle cx={24} cy={32} r={10} fill={primary} opacity={0.25} />
    <Circle cx={24} cy={32} r={5.5} fill={primary} />
    <Path
      d="M22.5 24C21 15 14 11.5 8.5 14c0 6 6 10.5 14 10ZM25.5 24C27 15 34 11.5 39.5 14c0 6-6 10.5-14 10Z"
      fill={onNight}
    />
    <Circle cx={24} cy={14.5} r={2.6} fill={onNight} />
  </Svg>
);

export default Mark;
