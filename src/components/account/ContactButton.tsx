import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';

const ContactButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      secondary
      label={t('contact.title')}
      onPress={() => navigation.navigate('Contact')}
    />
  );
};

export default ContactButton;
