import type { PropsWithChildren } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntrance } from '../../hooks/useMotion';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../base/Icon';
import IconTile from '../base/IconTile';
import Text from '../base/Text';
import Stack from '../layout/Stack';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** The outcome of something the subscriber did: it pops in, and is announced. */
  result?: boolean;
  /** It stands alone where content would be. */
  alone?: boolean;
}

/** A large icon, one line, and what to do next: empty states and results. */
const Statement = ({
  icon,
  tone,
  title,
  text,
  result,
  alone,
  children,
}: Props) => {
  const scale = useEntrance(result ? title : null);
  useAnnouncement(result ? title : undefined);
  return (
    <Stack
      centered
      gap={6}
      style={[alone ? styles.alone : styles.leading, !text && styles.open]}
    >
      <Animated.View style={[styles.icon, { transform: [{ scale }] }]}>
        <IconTile round size={88} icon={icon} tone={tone} />
      </Animated.View>
      <Text
        role="heading"
        aria-live={result ? 'polite' : undefined}
        variant={alone ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </Text>
      {text ? (
        <Text color="muted" align="center" style={styles.text}>
          {text}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  alone: { paddingTop: 72, paddingBottom: 24 },
  leading: { paddingVertical: 16 },
  open: { paddingBottom: 0 },
  icon: { marginBottom: 8 },
  text: { maxWidth: 310 },
});

export default Statement;
