import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';
import Button from '../components/controls/Button';
import FormField from '../components/controls/FormField';
import LinkButton from '../components/controls/LinkButton';
import Banner from '../components/feedback/Banner';
import ConfirmSheet from '../components/feedback/ConfirmSheet';
import FailureBanner from '../components/feedback/FailureBanner';
import Screen from '../components/layout/Screen';
import WifiChangeProgress from '../components/wifi/WifiChangeProgress';
import { useEditWifi } from '../hooks/network/useEditWifi';
import { useRouterBlocker } from '../hooks/network/useRouterBlocker';
import type { ScreenProps } from '../navigation/routes';

/** On iOS only the ASCII keyboard leaves quotes and dashes as they are typed. */
const EXACTLY_AS_TYPED: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
};

const EditWifiScreen = ({ navigation }: ScreenProps<'EditWifi'>) => {
  const { t } = useTranslation();
  const edit = useEditWifi();
  const { control, values, job } = edit;
  const blocker = useRouterBlocker();
  const [shown, setShown] = useState(false);

  if (job) {
    const done = () => {
      navigation.goBack();
      edit.dismissJob();
    };
    const footer =
      (job.phase === 'done' && (
        <Button label={t('common.done')} onPress={done} />
      )) ||
      ((job.phase === 'refused' || job.phase === 'timeout') && (
        <Button label={t('common.retry')} onPress={edit.dismissJob} />
      ));
    return (
      <Screen title={t('wifi.edit')} footer={footer}>
        <WifiChangeProgress job={job} password={values.password} />
      </Screen>
    );
  }
  const spaceWarnings = (['ssid', 'password'] as const)
    .filter(field => /^ | $/.test(values[field]))
    .map(field => (
      <Banner key={field} tone="accent">
        {t(`wifi.edgeSpace.${field}`)}
      </Banner>
    ));
  return (
    <Screen
      title={t('wifi.edit')}
      footer={
        <>
          <FailureBanner failure={edit.failure} />
          <Button
            label={t('wifi.save')}
            disabledBecause={blocker}
            onPress={edit.review}
          />
        </>
      }
    >
      <FormField
        {...EXACTLY_AS_TYPED}
        control={control}
        name="ssid"
        label={t('wifi.name')}
        hint={t('wifi.nameHint')}
      />
      <FormField
        {...EXACTLY_AS_TYPED}
        control={control}
        name="password"
        label={t('wifi.password')}
        hint={t('wifi.passwordHint')}
        secureTextEntry={!shown}
        after={
          <LinkButton
            label={t(shown ? 'wifi.hide' : 'wifi.show')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      {spaceWarnings}
      <Banner tone="info">{t('wifi.warning')}</Banner>
      <ConfirmSheet
        visible={edit.confirming}
        title={t('wifi.confirmTitle')}
        text={t('wifi.confirmText', { ssid: values.ssid })}
        confirmLabel={t('wifi.confirm')}
        onConfirm={edit.send}
        onClose={edit.cancel}
      >
        {spaceWarnings}
      </ConfirmSheet>
      <ConfirmSheet
        visible={edit.leaving}
        title={t('wifi.discardTitle')}
        text={t('wifi.discardText')}
        confirmLabel={t('wifi.discard')}
        onConfirm={edit.leave}
        onClose={edit.stay}
      />
    </Screen>
  );
};

export default EditWifiScreen;
