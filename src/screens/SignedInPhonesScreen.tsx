import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignIn } from '../../domain/records';
import Text from '../components/base/Text';
import LinkButton from '../components/controls/LinkButton';
import Awaiting from '../components/feedback/Awaiting';
import ConfirmSheet from '../components/feedback/ConfirmSheet';
import FailureBanner from '../components/feedback/FailureBanner';
import ListRow from '../components/layout/ListRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import { useSignedInPhones } from '../hooks/signIn/useSignedInPhones';
import { useFormat } from '../hooks/useFormat';
import { useOfflineReason } from '../hooks/useOfflineReason';

const SignedInPhonesScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOfflineReason('change');
  const { source, ownId, signIns, end } = useSignedInPhones();
  const [ending, setEnding] = useState<SignIn | null>(null);
  const nameOf = (signIn: SignIn) => signIn.deviceName || t('phones.unnamed');
  return (
    <Screen title={t('phones.title')}>
      <Text color="muted">{t('phones.intro')}</Text>
      <FailureBanner failure={end.failure} />
      {source.state === 'ready' ? (
        <RowGroup>
          {signIns.map(signIn => (
            <ListRow
              key={signIn.id}
              tile={{
                icon: 'smartphone',
                tone: signIn.id === ownId ? 'success' : 'neutral',
              }}
              title={nameOf(signIn)}
              subtitle={
                signIn.id === ownId
                  ? t('phones.thisPhone')
                  : t('phones.lastUsed', {
                      time: format.moment(signIn.lastSeenAt),
                    })
              }
              detail={
                <LinkButton
                  color="danger"
                  label={t('phones.end')}
                  aria-label={`${t('phones.end')} ${nameOf(signIn)}`}
                  disabled={Boolean(offline) || end.busy}
                  onPress={() => setEnding(signIn)}
                />
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Awaiting source={source} shapes={['row']} />
      )}
      {offline && (
        <Text variant="caption" color="muted">
          {offline}
        </Text>
      )}
      {ending && (
        <ConfirmSheet
          visible
          title={t('phones.endTitle', { name: nameOf(ending) })}
          text={t('phones.endText')}
          confirmLabel={t('phones.end')}
          onConfirm={() => end.run(ending.id)}
          onClose={() => setEnding(null)}
        />
      )}
    </Screen>
  );
};

export default SignedInPhonesScreen;
