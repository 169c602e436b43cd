import { useSecondsLeft } from '../../hooks/useClock';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const formatCountdown = (total: number): string => {
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor((total % 3600) / 60);
  const seconds = twoDigits(total % 60);
  return hours
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

interface Props {
  deadline: number;
  sentence(time: string): string;
}

/** Goes inside a Text. Each tick renders this and nothing around it. */
const Countdown = ({ deadline, sentence }: Props) =>
  sentence(formatCountdown(useSecondsLeft(deadline)));

export default Countdown;
