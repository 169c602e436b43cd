import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useNarrow, useTextRoom } from '../../hooks/useTextSize';
import type { ColorName } from '../../theme/colors';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import Icon, { type IconName } from '../base/Icon';
import IconTile, { type IconTileProps } from '../base/IconTile';
import Text from '../base/Text';
import Touchable from '../controls/Touchable';
import Row from './Row';

interface Props
  extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  tile?: IconTileProps;
  icon?: IconName;
  color?: ColorName;
  subtitleColor?: ColorName;
  /** A chip or an amount. It drops below the title when there is no room beside it. */
  detail?: ReactNode;
  /** On a narrow screen the tile makes room for it. */
  wideDetail?: boolean;
  /** Always at the end. A row that is pressed and has neither shows a chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

const ListRow = ({
  title,
  subtitle,
  tile,
  icon,
  color,
  subtitleColor = 'muted',
  detail,
  wideDetail,
  accessory,
  ...press
}: Props) => {
  const crowded = useNarrow() && wideDetail;
  const content = (
    <Row style={styles.row}>
      {tile && !crowded && <IconTile {...tile} />}
      {icon && <Icon name={icon} color={color} />}
      <Row spread gap={8} style={layout.fill}>
        <View style={[layout.grow, layout.shrink, useTextRoom(80)]}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {detail}
      </Row>
      {accessory ??
        (press.onPress && !detail && (
          <Icon name="chevron-right" color="muted" />
        ))}
    </Row>
  );
  return press.onPress ? <Touchable {...press}>{content}</Touchable> : content;
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE + 4, paddingVertical: 12 },
});

export default ListRow;
