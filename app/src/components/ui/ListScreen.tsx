import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import type { PagedRead, Read } from '../../hooks/useRead';
import { Divider, Stack } from './Layout';
import { ScreenFrame, usePullToRefresh, type ScreenFrameProps } from './Screen';
import { Loaded, Skeletons } from './States';
import { Text } from './Text';

interface ListScreenProps<Item> extends ScreenFrameProps {
  list: Read<Item[]> & Partial<PagedRead<Item>>;
  keyOf(item: Item): string;
  /** Usually a `ListRow`. */
  renderItem(item: Item): ReactElement;
  /** A heading is drawn wherever this changes, as between months. */
  groupOf?(item: Item): string;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Usually an `EmptyState`. */
  empty: ReactNode;
}

/** A screen that is one long list. It loads the next page as the end comes near. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { list, keyOf, renderItem, groupOf, header, empty, ...frame } = props;
  const items = list.data ?? [];

  function above(item: Item, index: number): ReactNode {
    const previous = items[index - 1];
    const group = groupOf?.(item);
    if (group === undefined || (previous && groupOf?.(previous) === group)) {
      return index > 0 && <Divider />;
    }
    return (
      <Text
        variant="label"
        tone="subtle"
        role="heading"
        aria-level={2}
        style={{ marginTop: SPACE.lg }}
      >
        {group}
      </Text>
    );
  }

  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={COLUMN}>
            {above(item, index)}
            {renderItem(item)}
          </View>
        )}
        ListHeaderComponent={
          header ? (
            <Stack gap="lg" style={[COLUMN, { paddingVertical: SPACE.sm }]}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <View style={[COLUMN, { paddingTop: SPACE.sm }]}>
            <Loaded read={list} skeleton={[60, 60, 60, 60]}>
              {() => empty}
            </Loaded>
          </View>
        }
        ListFooterComponent={
          <View style={[COLUMN, { paddingBottom: SPACE.xxl }]}>
            {list.hasMore && !list.error && <Skeletons heights={[60]} />}
          </View>
        }
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </ScreenFrame>
  );
}
