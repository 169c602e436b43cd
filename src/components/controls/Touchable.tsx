import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** Whatever can be tapped shows that it was. */
const Touchable = ({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchableProps) => (
  <Pressable
    role={role}
    onPress={() => onPress?.()}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

export default Touchable;
