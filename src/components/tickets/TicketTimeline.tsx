import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ticket, TicketStatus } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import Card from '../layout/Card';
import Row from '../layout/Row';
import TicketStatusChip from './TicketStatusChip';

const STAGES = ['open', 'in_progress', 'resolved', 'closed'] as const;
/** Four columns share the card's width; the chip above says the same in full size. */
const MAX_GROWTH = 1.1;

const stageOf = (status: TicketStatus) =>
  status === 'waiting_customer' ? 'in_progress' : status;

const TicketTimeline = ({
  ticket: { subject, status, timeline },
}: {
  ticket: Ticket;
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <Card>
      <Row spread gap={8}>
        <Text variant="strong" numberOfLines={2} style={styles.subject}>
          {subject}
        </Text>
        <TicketStatusChip status={status} />
      </Row>
      <View style={styles.stages}>
        {STAGES.map((stage, index) => {
          const reached = index <= STAGES.indexOf(stageOf(status));
          const at =
            reached &&
            timeline.filter(entry => stageOf(entry.status) === stage).at(-1)
              ?.at;
          return (
            <View key={stage} accessible style={layout.grow}>
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor: reached ? colors.primary : colors.divider,
                  },
                ]}
              />
              <Text
                variant={at ? 'captionStrong' : 'caption'}
                color={at ? 'text' : 'muted'}
                maxFontSizeMultiplier={MAX_GROWTH}
              >
                {t(`tickets.stage.${stage}`)}
              </Text>
              {at && (
                <Text
                  variant="caption"
                  color="muted"
                  maxFontSizeMultiplier={MAX_GROWTH}
                >
                  {format.clockOrDate(at)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  subject: { flexGrow: 1, flexBasis: 110 },
  stages: { flexDirection: 'row', gap: 4 },
  bar: { height: 5, minWidth: 54, marginBottom: 6, borderRadius: 3 },
});

export default TicketTimeline;
