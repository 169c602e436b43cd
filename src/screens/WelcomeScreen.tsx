import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { languageSchema } from '../../domain/records/customer';
import { settings } from '../../domain/settings';
import Text from '../components/base/Text';
import Fireflies from '../components/brand/Fireflies';
import NightSky from '../components/brand/NightSky';
import Button from '../components/controls/Button';
import RoundButton from '../components/controls/RoundButton';
import Segmented from '../components/controls/Segmented';
import Banner from '../components/feedback/Banner';
import Row from '../components/layout/Row';
import Stack from '../components/layout/Stack';
import { useInstallationReference } from '../hooks/installation/useInstallationStatus';
import { useSignedOutReason } from '../hooks/signIn/useCodeStep';
import { usePreferences } from '../hooks/useAccount';
import { useNarrow } from '../hooks/useTextSize';
import { brandColors } from '../theme/colors';
import { GUTTER } from '../theme/metrics';

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const [preferences, change] = usePreferences();
  const reason = useSignedOutReason();
  const requested = useInstallationReference() !== null;
  return (
    <View style={[styles.night, { paddingTop: top, paddingBottom: bottom }]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <NightSky direction="upward" />
      <ScrollView contentContainerStyle={styles.content}>
        <Row spread>
          <Text variant="heading" color="onNight">
            {settings.brand.toLowerCase()}
          </Text>
          <Row gap={8}>
            <RoundButton
              look="onNight"
              icon="phone"
              label={t('contact.title')}
              onPress={() => navigation.navigate('Contact')}
            />
            <Segmented
              label={t('account.language')}
              options={languageSchema.options}
              nameOf={language => language.toUpperCase()}
              value={preferences.language}
              onChange={language => change({ language })}
            />
          </Row>
        </Row>
        {reason && (
          <Banner announce tone="info">
            {t(`welcome.${reason}`)}
          </Banner>
        )}
        <Fireflies />
        <Stack gap={8}>
          <Text
            role="heading"
            variant={useNarrow() ? 'title' : 'display'}
            color="onNight"
          >
            {t('welcome.headline')}
          </Text>
          <Text variant="lead" color="onNightMuted">
            {t('welcome.text')}
          </Text>
        </Stack>
      </ScrollView>
      <Stack gap={10} style={styles.actions}>
        <Button
          label={t('welcome.signIn')}
          onPress={() => navigation.navigate('PhoneEntry')}
        />
        <Button
          secondary
          onNight
          label={t(
            requested ? 'installation.seeStatus' : 'installation.request',
          )}
          onPress={() =>
            navigation.navigate(
              requested ? 'InstallationStatus' : 'InstallationRequest',
            )
          }
        />
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: brandColors.night },
  content: { flexGrow: 1, gap: 12, padding: GUTTER, paddingBottom: 8 },
  actions: { padding: GUTTER, paddingTop: 12 },
});

export default WelcomeScreen;
