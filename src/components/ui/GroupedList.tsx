import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  CARD_RADIUS,
  CONTENT_COLUMN_STYLE,
  FLOATING_BAR_HEIGHT,
  SCREEN_MARGIN,
} from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { SectionHeading } from './SectionHeading';

export interface ListGroup<Item> {
  key: string;
  /** Shown with the item count. */
  title: string;
  /** Shown under the title. */
  description?: string;
  items: Item[];
  /** Draws each item as its own card instead of as a row of one card. */
  hasSeparateCards?: boolean;
}

interface GroupedListProps<Item> {
  /** Empty groups are hidden. */
  groups: ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The list returns to its top when this changes, as a search query or a filter does. */
  scrollResetKey?: string;
  /** Called on pull to refresh. The caller shows the progress. */
  onRefresh?: () => void;
}

type Cell<Item> =
  | { type: 'heading'; key: string; title: string; description?: string; count: number }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean; hasGap: boolean };

function listCells<Item>(group: ListGroup<Item>, getItemKey: (item: Item) => string): Cell<Item>[] {
  const { key, title, description, items, hasSeparateCards = false } = group;
  const cells = items.map((item, index): Cell<Item> => ({
    type: 'item',
    key: `${key}:${getItemKey(item)}`,
    item,
    isFirst: hasSeparateCards || index === 0,
    isLast: hasSeparateCards || index === items.length - 1,
    hasGap: hasSeparateCards && index > 0,
  }));
  if (items.length === 0) return [];
  return [{ type: 'heading', key, title, description, count: items.length }, ...cells];
}

/** A virtualized list whose groups look like cards under counted headings. */
export function GroupedList<Item>(props: GroupedListProps<Item>): ReactElement {
  const { groups, getItemKey, renderItem, header, footer, scrollResetKey, onRefresh } = props;
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'heading') {
      return (
        <SectionHeading title={cell.title} description={cell.description} count={cell.count} />
      );
    }
    const shape = [
      cell.isFirst && styles.first,
      cell.isLast && styles.last,
      cell.hasGap && styles.gap,
    ];
    return (
      <View style={[styles.item, shape, { backgroundColor: colors.surface }]}>
        {!cell.isFirst && <Divider bold />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={groups.flatMap((group) => listCells(group, getItemKey))}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={styles.column}>{renderCell(item)}</View>}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={false}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  gap: { marginTop: 12 },
  footer: { paddingBottom: FLOATING_BAR_HEIGHT + 4 },
});
