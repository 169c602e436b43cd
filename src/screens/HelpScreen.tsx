import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../components/controls/Button';
import LinkButton from '../components/controls/LinkButton';
import Statement from '../components/feedback/Statement';
import PagedList from '../components/layout/PagedList';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import GuideCard from '../components/tickets/GuideCard';
import TicketRow from '../components/tickets/TicketRow';
import { useTickets } from '../hooks/tickets/useTickets';

const HelpScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tickets = useTickets();
  return (
    <Screen
      tab
      list
      title={t('tabs.Help')}
      action={
        <LinkButton
          icon="phone"
          label={t('contact.title')}
          onPress={() => navigation.navigate('Contact')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('tickets.new')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <PagedList
        source={tickets}
        items={tickets.items}
        renderItem={({ item }) => <TicketRow ticket={item} />}
        header={
          <>
            <GuideCard />
            {tickets.items.length > 0 && <Section title={t('tickets.yours')} />}
          </>
        }
        empty={
          <Statement
            alone
            icon="message-square"
            title={t('tickets.none')}
            text={t('tickets.noneText')}
          />
        }
      />
    </Screen>
  );
};

export default HelpScreen;
