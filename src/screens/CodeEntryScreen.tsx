import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '../../domain/code';
import { formatPhone } from '../../domain/phone';
import ContactButton from '../components/account/ContactButton';
import Countdown from '../components/base/Countdown';
import Text from '../components/base/Text';
import Button from '../components/controls/Button';
import LinkButton from '../components/controls/LinkButton';
import FailureBanner from '../components/feedback/FailureBanner';
import Statement from '../components/feedback/Statement';
import Screen from '../components/layout/Screen';
import Stack from '../components/layout/Stack';
import CodeHelp from '../components/signIn/CodeHelp';
import CodeInput from '../components/signIn/CodeInput';
import CodeStatus from '../components/signIn/CodeStatus';
import { useCodeEntry, type CodeStep } from '../hooks/signIn/useCodeEntry';
import { usePendingCode } from '../hooks/signIn/useCodeStep';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';

const CodeEntry = ({ step }: { step: CodeStep }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useCodeEntry(step);
  const { code, locked, expired, resend, verifyFailure } = entry;
  // Above a keyboard there is room for the boxes and their verdict, and little else.
  const cramped = useKeyboardOpen();
  const capped =
    locked ||
    (resend.failure ?? verifyFailure)?.retryAfterSeconds !== undefined;
  const countdown = (
    deadline: number,
    sentence: 'tryAgainIn' | 'resendIn' | 'validFor',
  ) => (
    <Text color="muted" align="center">
      <Countdown
        deadline={deadline}
        sentence={time => t(`code.${sentence}`, { time })}
      />
    </Text>
  );
  return (
    <Screen
      title={t('code.title')}
      footer={
        <>
          {capped && <ContactButton />}
          {!locked && (
            <Button
              label={t('code.verify')}
              busy={entry.verifying}
              disabledBecause={code.length < CODE_LENGTH && t('code.enterAll')}
              onPress={entry.submit}
            />
          )}
        </>
      }
    >
      {!cramped && (
        <Statement
          icon="message-circle"
          tone="success"
          title={t('code.heading')}
        />
      )}
      <Stack centered gap={0}>
        <Text color="muted" align="center">
          {t('code.sentTo')}
        </Text>
        <Text variant="label" align="center">
          {formatPhone(step.phone)}
        </Text>
        <LinkButton
          label={t('code.changeNumber')}
          onPress={navigation.goBack}
        />
      </Stack>
      <CodeInput
        code={code}
        onChange={entry.type}
        disabled={locked}
        rejections={entry.rejections}
      />
      <CodeStatus
        step={step}
        locked={locked}
        expired={expired}
        rejected={entry.rejections > 0}
      />
      <FailureBanner
        failure={verifyFailure}
        onRetry={capped || code.length < CODE_LENGTH ? undefined : entry.submit}
      />
      <FailureBanner
        failure={resend.failure}
        whenUnavailable={t('phone.notSent')}
      />
      <Stack centered gap={4}>
        {locked && countdown(step.lockedUntil, 'tryAgainIn')}
        {!locked && !expired && countdown(step.expiresAt, 'validFor')}
        {!locked &&
          (entry.canResend ? (
            <LinkButton
              icon="refresh-cw"
              label={t(resend.busy ? 'chat.sending' : 'code.resend')}
              disabled={resend.busy}
              onPress={resend.run}
            />
          ) : (
            countdown(step.resendAt, 'resendIn')
          ))}
        {!locked && <CodeHelp />}
      </Stack>
    </Screen>
  );
};

const CodeEntryScreen = () => {
  const step = usePendingCode();
  return step && <CodeEntry step={step} />;
};

export default CodeEntryScreen;
