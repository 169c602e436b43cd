import { useTranslation } from 'react-i18next';
import ContactButton from '../components/account/ContactButton';
import Chip from '../components/base/Chip';
import Text from '../components/base/Text';
import HeroCard from '../components/brand/HeroCard';
import Button from '../components/controls/Button';
import RoundButton from '../components/controls/RoundButton';
import Awaiting from '../components/feedback/Awaiting';
import Banner from '../components/feedback/Banner';
import InstallationTimeline from '../components/installation/InstallationTimeline';
import DetailRow from '../components/layout/DetailRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import { useInstallationStatus } from '../hooks/installation/useInstallationStatus';
import { useFormat } from '../hooks/useFormat';
import type { ScreenProps } from '../navigation/routes';

const InstallationStatusScreen = ({
  navigation,
}: ScreenProps<'InstallationStatus'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { request, source, forget } = useInstallationStatus();
  const startOver = () => {
    navigation.replace('InstallationRequest');
    forget();
  };
  const footer = (
    <>
      {request?.status === 'installed' && (
        <Button
          label={t('welcome.signIn')}
          onPress={() =>
            navigation.navigate('PhoneEntry', { phone: request.phoneE164 })
          }
        />
      )}
      {(request?.status === 'rejected' ||
        source.failure?.reason === 'not-found') && (
        <Button label={t('installation.again')} onPress={startOver} />
      )}
      <ContactButton />
    </>
  );
  const visit = request?.status === 'scheduled' && request.visitDate;
  return (
    <Screen
      title={t('installation.yours')}
      action={
        <RoundButton
          icon="refresh-cw"
          label={t('common.refresh')}
          onPress={source.retry}
        />
      }
      footer={footer}
    >
      {request ? (
        <>
          <HeroCard centered>
            {visit && (
              <Text color="onNightMuted">
                {t('installation.status.scheduled.headline')}
              </Text>
            )}
            <Text
              role="heading"
              aria-live="polite"
              variant="title"
              color="onNight"
              align="center"
            >
              {visit
                ? format.day(visit, 'weekday')
                : t(`installation.status.${request.status}.headline`)}
            </Text>
            <Chip
              tone="accent"
              label={`${t('payment.reference')} ${request.id}`}
            />
          </HeroCard>
          {request.rejectionReason && (
            <Banner tone="danger">{request.rejectionReason}</Banner>
          )}
          {visit && (
            <Banner tone="info" icon="home">
              {t('installation.beHome')}
            </Banner>
          )}
          <InstallationTimeline request={request} />
          <RowGroup>
            <DetailRow
              label={t('installation.package')}
              value={`${request.package.name}, ${request.package.speedMbps} Mbps`}
            />
            <DetailRow
              label={t('installation.addressShort')}
              value={request.address}
            />
            {!request.visitDate && (
              <DetailRow
                label={t('installation.preferredDate')}
                value={format.day(request.preferredDate, 'weekday')}
              />
            )}
          </RowGroup>
        </>
      ) : (
        <Awaiting source={source} shapes={[124, 264, 92]} />
      )}
    </Screen>
  );
};

export default InstallationStatusScreen;
