import { useTranslation } from 'react-i18next';
import { settings } from '../../../domain/settings';
import type { CodeStep } from '../../hooks/signIn/useCodeEntry';
import { useSecondsLeft } from '../../hooks/useClock';
import Banner from '../feedback/Banner';

const { lockSeconds } = settings.signIn;

const LockNotice = ({ until }: { until: number }) => {
  const { t } = useTranslation();
  const forTheDay = useSecondsLeft(until) > lockSeconds + 60;
  return (
    <Banner announce tone="danger" icon="lock">
      {forTheDay
        ? t('code.lockedForTheDay')
        : t('code.locked', { minutes: lockSeconds / 60 })}
    </Banner>
  );
};

interface Props {
  step: CodeStep;
  locked: boolean;
  expired: boolean;
  rejected: boolean;
}

const CodeStatus = ({ step, locked, expired, rejected }: Props) => {
  const { t } = useTranslation();
  if (locked) {
    return <LockNotice until={step.lockedUntil} />;
  }
  if (expired) {
    return (
      <Banner announce tone="accent" icon="clock">
        {t('reasons.code-expired')}
      </Banner>
    );
  }
  if (step.attemptsLeft === null) {
    return (
      step.sentEarlier && <Banner tone="info">{t('code.sentEarlier')}</Banner>
    );
  }
  const left = t('code.attemptsLeft', { count: step.attemptsLeft });
  return (
    <Banner announce tone={rejected ? 'danger' : 'neutral'}>
      {rejected ? `${t('reasons.wrong-code')} ${left}` : left}
    </Banner>
  );
};

export default CodeStatus;
