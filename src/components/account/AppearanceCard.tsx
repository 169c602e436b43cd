import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { languageSchema, themeSchema } from '../../../domain/records/customer';
import { usePreferences } from '../../hooks/useAccount';
import Text from '../base/Text';
import type { ChoiceProps } from '../controls/choice';
import Segmented from '../controls/Segmented';
import Row from '../layout/Row';
import RowGroup from '../layout/RowGroup';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES = { id: 'Indonesia', en: 'English' };

const Setting = <Value extends string>(choice: ChoiceProps<Value>) => (
  <Row spread style={styles.setting}>
    <Text aria-hidden variant="strong">
      {choice.label}
    </Text>
    <Segmented {...choice} />
  </Row>
);

const AppearanceCard = () => {
  const { t } = useTranslation();
  const [preferences, change] = usePreferences();
  return (
    <RowGroup>
      <Setting
        label={t('account.language')}
        options={languageSchema.options}
        nameOf={language => LANGUAGE_NAMES[language]}
        value={preferences.language}
        onChange={language => change({ language })}
      />
      <Setting
        label={t('account.theme')}
        options={themeSchema.options}
        nameOf={theme => t(`account.themes.${theme}`)}
        value={preferences.theme}
        onChange={theme => change({ theme })}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({ setting: { paddingVertical: 9 } });

export default AppearanceCard;
