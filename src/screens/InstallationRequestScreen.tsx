import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '../components/base/Text';
import Button from '../components/controls/Button';
import FieldError from '../components/controls/FieldError';
import FormField from '../components/controls/FormField';
import PhoneField from '../components/controls/PhoneField';
import Awaiting from '../components/feedback/Awaiting';
import Banner from '../components/feedback/Banner';
import FailureBanner from '../components/feedback/FailureBanner';
import DayField from '../components/installation/DayField';
import PinField from '../components/installation/PinField';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import Stack from '../components/layout/Stack';
import PackageOption from '../components/orders/PackageOption';
import { useInstallationRequest } from '../hooks/installation/useInstallationRequest';
import { useOfflineReason } from '../hooks/useOfflineReason';
import type { ScreenProps } from '../navigation/routes';

const InstallationRequestScreen = ({
  navigation,
  route,
}: ScreenProps<'InstallationRequest'>) => {
  const { t } = useTranslation();
  const offline = useOfflineReason('send');
  const form = useInstallationRequest(route.params?.phone, () =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Welcome' }, { name: 'InstallationStatus' }],
    }),
  );
  const { control, values, errors, packages, phone, failure } = form;
  const packageError = errors.packageId && t('installation.choosePackage');
  const dateError = errors.preferredDate && t('installation.dateMissing');
  const footer = (
    <>
      {failure?.reason === 'already-subscriber' && phone ? (
        <Banner
          announce
          tone="info"
          actions={[
            {
              label: t('welcome.signIn'),
              onPress: () => navigation.replace('PhoneEntry', { phone }),
            },
          ]}
        >
          {t('reasons.already-subscriber')}
        </Banner>
      ) : (
        <FailureBanner failure={failure} />
      )}
      {/* A text field scrolls to its own error; these two cannot. */}
      <FieldError message={packageError ?? dateError} />
      <Button
        label={t('installation.submit')}
        busy={form.busy}
        disabledBecause={offline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('installation.request')} footer={footer}>
      <Text color="muted">{t('installation.intro')}</Text>
      <FormField
        control={control}
        name="name"
        label={t('installation.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        as={PhoneField}
        label={t('phone.label')}
      />
      <FormField
        multiline
        control={control}
        name="address"
        label={t('installation.address')}
        placeholder={t('installation.addressHint')}
        style={styles.address}
      />
      <PinField pin={form.pin} onChange={form.setPin} />
      <Section title={t('installation.package')}>
        <FieldError message={packageError} />
        {packages?.length === 0 && (
          <FailureBanner
            failure={{ reason: 'unavailable' }}
            onRetry={form.source.retry}
          />
        )}
        {packages ? (
          <Stack role="radiogroup" aria-label={t('installation.package')}>
            {packages.map(plan => (
              <PackageOption
                key={plan.id}
                plan={plan}
                checked={plan.id === values.packageId}
                onPress={() => form.choose('packageId', plan.id)}
              />
            ))}
          </Stack>
        ) : (
          <Awaiting source={form.source} shapes={[104, 104]} />
        )}
      </Section>
      <DayField
        {...form.dates}
        label={t('installation.preferredDate')}
        value={values.preferredDate}
        error={dateError}
        onChange={day => form.choose('preferredDate', day)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ address: { minHeight: 84 } });

export default InstallationRequestScreen;
