import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../domain/phone';
import CopyRow from '../components/controls/CopyRow';
import Statement from '../components/feedback/Statement';
import ListRow from '../components/layout/ListRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import { useSupport } from '../hooks/useSupport';

const ContactScreen = () => {
  const { t } = useTranslation();
  const support = useSupport();
  const { whatsapp, phone, email, address, customerNo } = support;
  return (
    <Screen title={t('contact.title')}>
      <Statement
        icon="headphones"
        title={t('contact.heading')}
        text={support.hours}
      />
      <RowGroup>
        {whatsapp && (
          <ListRow
            tile={{ icon: 'message-circle', tone: 'success' }}
            title={t('contact.whatsapp')}
            subtitle={formatPhone(whatsapp)}
            onPress={support.openWhatsApp}
          />
        )}
        {phone && (
          <ListRow
            tile={{ icon: 'phone', tone: 'info' }}
            title={t('contact.call')}
            subtitle={`${phone}\n${t('contact.callHint')}`}
            onPress={support.dial}
          />
        )}
        {email && (
          <ListRow
            tile={{ icon: 'mail' }}
            title={t('contact.email')}
            subtitle={email}
            onPress={support.writeEmail}
          />
        )}
        {address && (
          <ListRow
            tile={{ icon: 'map-pin', tone: 'neutral' }}
            title={t('contact.office')}
            subtitle={address}
          />
        )}
      </RowGroup>
      {customerNo && (
        <RowGroup>
          <CopyRow
            label={t('account.customerId')}
            shown={customerNo}
            copied={customerNo}
          />
        </RowGroup>
      )}
    </Screen>
  );
};

export default ContactScreen;
