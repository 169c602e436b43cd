import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '../components/base/Text';
import Button from '../components/controls/Button';
import FormField from '../components/controls/FormField';
import PhoneField from '../components/controls/PhoneField';
import FailureBanner from '../components/feedback/FailureBanner';
import ListRow from '../components/layout/ListRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Stack from '../components/layout/Stack';
import { usePhoneEntry } from '../hooks/signIn/usePhoneEntry';
import type { ScreenProps } from '../navigation/routes';

const PhoneEntryScreen = ({ navigation, route }: ScreenProps<'PhoneEntry'>) => {
  const { t } = useTranslation();
  const { control, phone, submit, busy, failure, hasLiveCode } = usePhoneEntry(
    route.params?.phone,
  );
  const unknown = failure?.reason === 'not-registered';
  return (
    <Screen
      title={t('phone.title')}
      footer={<Button label={t('phone.send')} busy={busy} onPress={submit} />}
    >
      <Stack gap={6} style={styles.intro}>
        <Text role="heading" variant="title">
          {t('phone.heading')}
        </Text>
        <Text color="muted">{t('phone.text')}</Text>
      </Stack>
      <FormField
        autoFocus
        hideLabel
        as={PhoneField}
        control={control}
        name="phone"
        label={t('phone.label')}
        error={unknown ? t('reasons.not-registered') : undefined}
        onSubmitEditing={submit}
      />
      {!unknown && (
        <FailureBanner
          failure={failure}
          whenUnavailable={t('phone.notSent')}
          onRetry={failure?.retryAfterSeconds ? undefined : submit}
        />
      )}
      <RowGroup>
        {unknown && phone && (
          <ListRow
            tile={{ icon: 'home' }}
            title={t('installation.request')}
            subtitle={t('phone.newHere')}
            onPress={() =>
              navigation.navigate('InstallationRequest', { phone })
            }
          />
        )}
        {failure && hasLiveCode && (
          <ListRow
            tile={{ icon: 'message-circle', tone: 'success' }}
            title={t('phone.haveCode')}
            subtitle={t('phone.haveCodeHint')}
            onPress={() => navigation.navigate('CodeEntry')}
          />
        )}
        <ListRow
          tile={{ icon: 'phone', tone: 'info' }}
          title={t('contact.title')}
          subtitle={t('phone.changedNumber')}
          onPress={() => navigation.navigate('Contact')}
        />
      </RowGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: { paddingTop: 20, paddingBottom: 12 },
});

export default PhoneEntryScreen;
