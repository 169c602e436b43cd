import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useComposer } from '../../hooks/tickets/useChat';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import Text from '../base/Text';
import RoundButton from '../controls/RoundButton';
import TextField from '../controls/TextField';
import Row from '../layout/Row';
import DraftPhotos from './DraftPhotos';
import PhotoPicking from './PhotoPicking';

const Composer = ({
  ticketId,
  closed,
}: {
  ticketId: string;
  closed: boolean;
}) => {
  const { t } = useTranslation();
  const { draft, tooLong, canSend, send } = useComposer(ticketId);
  return (
    <>
      <PhotoPicking draft={draft} />
      {draft.photos.length > 0 && (
        <DraftPhotos draft={draft}>
          <Text variant="caption" color="muted" style={layout.fill}>
            {draft.waitsForPhoto}
          </Text>
        </DraftPhotos>
      )}
      <Row gap={8}>
        <RoundButton
          icon="camera"
          label={t('photos.add')}
          disabled={closed}
          onPress={draft.addPhoto}
        />
        <View style={layout.fill}>
          <TextField
            multiline
            hideLabel
            label={t('chat.write')}
            placeholder={t(closed ? 'tickets.status.closed' : 'chat.write')}
            readOnly={closed}
            aria-disabled={closed}
            value={draft.text}
            onChangeText={text => draft.edit({ text })}
            error={tooLong ? t('problems.too-long') : undefined}
            boxStyle={styles.box}
            style={styles.input}
          />
        </View>
        <RoundButton
          icon="send"
          look="primary"
          label={t('chat.send')}
          disabled={closed || !canSend}
          onPress={send}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 + 2 },
  input: { maxHeight: 120 },
});

export default Composer;
