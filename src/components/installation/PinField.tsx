import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseCoordinates, type Pin } from '../../../domain/installation';
import { useRuntime } from '../../hooks/useRuntime';
import { CARD_RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import TextField from '../controls/TextField';
import Section from '../layout/Section';

const asText = ({ lat, lng }: Pin): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

interface Props {
  pin: Pin | null;
  onChange(pin: Pin | null): void;
}

/** A tap on the map fills the field, so pasted coordinates work with or without one. */
const PinField = ({ pin, onChange }: Props) => {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapPin } = useRuntime().phone;
  const [text, setText] = useState(pin ? asText(pin) : '');
  const enter = (entered: string) => {
    setText(entered);
    onChange(parseCoordinates(entered));
  };
  return (
    <Section title={t('installation.pin')}>
      {MapPin && (
        <View style={styles.map}>
          <MapPin
            pin={pin}
            dark={dark}
            label={t('installation.mapLabel')}
            onChange={tapped => enter(asText(tapped))}
          />
        </View>
      )}
      <TextField
        hideLabel
        label={t('installation.coordinates')}
        placeholder="-6.91474, 107.60981"
        autoCorrect={false}
        value={text}
        onChangeText={enter}
        hint={t(MapPin ? 'installation.pinHint' : 'installation.pasteHint')}
        error={
          text.trim() && !pin ? t('installation.badCoordinates') : undefined
        }
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  map: { height: 170, overflow: 'hidden', borderRadius: CARD_RADIUS },
});

export default PinField;
