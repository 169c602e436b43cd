import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import LinkButton from '../controls/LinkButton';
import Sheet from '../feedback/Sheet';
import Card from '../layout/Card';
import Steps from '../layout/Steps';

const CodeHelp = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <LinkButton
        icon="help-circle"
        label={t('code.help')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('code.help')} onClose={close}>
        <Card>
          <Steps steps={t('code.helpSteps', { returnObjects: true })} />
        </Card>
        <Button label={t('common.gotIt')} onPress={close} />
        <Button
          secondary
          label={t('contact.title')}
          onPress={() => {
            close();
            navigation.navigate('Contact');
          }}
        />
      </Sheet>
    </>
  );
};

export default CodeHelp;
