import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paged } from '../../hooks/source';
import { GAP, GUTTER } from '../../theme/metrics';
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
}: Props<Item>) => (
  <FlashList
    {...list}
    data={items}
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
      source.hasMore ? (
        <>
          <Gap />
          <Skeleton shapes={['row']} />
        </>
      ) : undefined
    }
    onEndReached={source.loadMore}
    onEndReachedThreshold={0.5}
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 16 },
  header: { paddingBottom: GAP },
  gap: { height: GAP },
});

export default PagedList;
