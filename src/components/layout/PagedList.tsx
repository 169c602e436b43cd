import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paged } from '../../hooks/source';
import { GAP, GUTTER } from '../../theme/metrics';
import { afterNextFrame } from '../../utils/afterNextFrame';
import Awaiting from '../feedback/Awaiting';
import Skeleton from '../feedback/Skeleton';
import Stack from './Stack';

interface Props<Item>
  extends Pick<
    FlashListProps<Item>,
    'renderItem' | 'onRefresh' | 'refreshing'
  > {
  source: Paged;
  items: Item[];
  header?: ReactNode;
  empty: ReactElement | null;
  /** Rows that join into one card have no gap between them. */
  joined?: boolean;
}

/** The screen answers its tap with these, and the rest follow a frame later. */
const OPENING_ROWS = 3;

const Gap = () => <View style={styles.gap} />;

// Otherwise a new first row would arrive above the top edge, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

const PagedList = <Item extends { id: string }>({
  source,
  items,
  header,
  empty,
  joined,
  ...list
}: Props<Item>) => {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    afterNextFrame().then(() => setOpened(true));
  }, []);
  return (
    <FlashList
      {...list}
      data={opened ? items : items.slice(0, OPENING_ROWS)}
      keyExtractor={item => item.id}
      tabIndex={0}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={
        header ? <Stack style={styles.header}>{header}</Stack> : undefined
      }
      ListEmptyComponent={
        source.state === 'ready' ? empty : <Awaiting source={source} />
      }
      ListFooterComponent={
        opened && source.hasMore ? (
          <>
            <Gap />
            <Skeleton shapes={['row']} />
          </>
        ) : undefined
      }
      onEndReached={opened ? source.loadMore : undefined}
      onEndReachedThreshold={0.5}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 16 },
  header: { paddingBottom: GAP },
  gap: { height: GAP },
});

export default PagedList;
