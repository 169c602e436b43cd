import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../domain/calendar';
import { usePreferences } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Button from '../controls/Button';
import FieldBox from '../controls/FieldBox';
import FieldError from '../controls/FieldError';
import Touchable from '../controls/Touchable';
import Sheet from '../feedback/Sheet';
import Section from '../layout/Section';

interface Props {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  min: Day;
  max: Day;
  error?: string;
  onChange(day: Day): void;
}

const DayField = ({ label, value, min, max, error, onChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { dark } = useTheme();
  const [{ language }] = usePreferences();
  const { View: Picker, presentation } = useRuntime().phone.dayPicker;
  const [browsing, setBrowsing] = useState<Day | null>(null);
  const close = () => setBrowsing(null);
  const pick = (day: Day) => {
    close();
    onChange(day);
  };
  const picker = { min, max, language, dark, onDismiss: close };
  return (
    <Section title={label}>
      <Touchable onPress={() => setBrowsing(value || min)}>
        <FieldBox invalid={Boolean(error)}>
          <Text
            variant="lead"
            color={value ? 'text' : 'muted'}
            style={layout.fill}
          >
            {value
              ? format.day(value, 'weekday')
              : t('installation.chooseDate')}
          </Text>
          <Icon name="calendar" color="accent" />
        </FieldBox>
      </Touchable>
      <FieldError message={error} />
      {browsing &&
        (presentation === 'dialog' ? (
          <Picker {...picker} value={browsing} onPick={pick} />
        ) : (
          <Sheet visible title={label} onClose={close}>
            <Picker {...picker} value={browsing} onPick={setBrowsing} />
            <Button
              label={t('installation.useDate', {
                date: format.day(browsing, 'long'),
              })}
              onPress={() => pick(browsing)}
            />
          </Sheet>
        ))}
    </Section>
  );
};

export default DayField;
