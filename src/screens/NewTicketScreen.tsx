import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../domain/limits';
import { ticketCategorySchema } from '../../domain/records/ticket';
import Button from '../components/controls/Button';
import ChoicePills from '../components/controls/ChoicePills';
import FieldError from '../components/controls/FieldError';
import TextField from '../components/controls/TextField';
import FailureBanner from '../components/feedback/FailureBanner';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import DraftPhotos, { AddPhotoTile } from '../components/tickets/DraftPhotos';
import GuideCard from '../components/tickets/GuideCard';
import PhotoPicking from '../components/tickets/PhotoPicking';
import TicketRow from '../components/tickets/TicketRow';
import { useNewTicket } from '../hooks/tickets/useNewTicket';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { useProblemText } from '../hooks/useProblemText';

const NewTicketScreen = () => {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const offline = useOfflineReason('send');
  const { draft, submit, problems, alreadyOpen } = useNewTicket();
  return (
    <Screen
      title={t('tickets.new')}
      footer={
        <>
          <PhotoPicking draft={draft} />
          <FailureBanner failure={submit.failure} />
          <Button
            label={t('tickets.submit')}
            busy={submit.busy}
            disabledBecause={offline || draft.waitsForPhoto}
            onPress={submit.run}
          />
        </>
      }
    >
      <Section title={t('tickets.whatIsWrong')}>
        <ChoicePills
          label={t('tickets.whatIsWrong')}
          options={ticketCategorySchema.options}
          nameOf={category => t(`tickets.category.${category}`)}
          value={draft.category}
          onChange={category => draft.edit({ category })}
        />
        <FieldError
          message={problems.category && t('tickets.chooseCategory')}
        />
      </Section>
      {alreadyOpen && !submit.busy && (
        <Section title={t('tickets.alreadyOpen')}>
          <TicketRow ticket={alreadyOpen} />
        </Section>
      )}
      {draft.category === 'no_internet' && <GuideCard />}
      <TextField
        multiline
        label={t('tickets.describe')}
        placeholder={t('tickets.describeHint')}
        value={draft.text}
        onChangeText={text => draft.edit({ text })}
        error={problemText(problems.description?.[0])}
        style={styles.description}
      />
      <Section
        title={t('photos.count', {
          added: draft.photos.length,
          max: limits.photosPerTicket,
        })}
      >
        <DraftPhotos draft={draft}>
          <AddPhotoTile onPress={draft.addPhoto} />
        </DraftPhotos>
      </Section>
    </Screen>
  );
};

const styles = StyleSheet.create({ description: { minHeight: 124 } });

export default NewTicketScreen;
