import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../domain/phone';
import type { Customer } from '../../../domain/records';
import { useCopy } from '../../hooks/useCopy';
import { layout } from '../../theme/metrics';
import IconTile from '../base/IconTile';
import Text from '../base/Text';
import RoundButton from '../controls/RoundButton';
import Card from '../layout/Card';
import Row from '../layout/Row';

const initialsOf = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const ProfileCard = ({
  customer: { name, customerNo, phoneE164 },
}: {
  customer: Customer;
}) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const thing = t('account.customerId');
  return (
    <Card>
      <Row>
        <IconTile round size={48} letters={initialsOf(name)} />
        <View accessible style={layout.fill}>
          <Text variant="label">{name}</Text>
          <Text
            variant="caption"
            color="muted"
          >{`${thing} ${customerNo}`}</Text>
          {phoneE164 && (
            <Text variant="caption" color="muted">
              {formatPhone(phoneE164)}
            </Text>
          )}
        </View>
        <RoundButton
          icon="copy"
          label={t('common.copyThing', { thing })}
          onPress={() => copy(customerNo, thing)}
        />
      </Row>
    </Card>
  );
};

export default ProfileCard;
