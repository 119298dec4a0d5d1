import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { SheetFrame, type SheetFrameProps } from '@/components/layout/SheetFrame';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface ListSheetProps<Item> extends Pick<SheetFrameProps, 'title' | 'subtitle' | 'footer'> {
  /** Stays above the list: a search field, filters. */
  children?: ReactNode;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** What stands above an item that begins a new group. */
  headingOf?(item: Item, previous: Item | undefined): string | undefined;
  whenEmpty: ReactElement;
}

/** A sheet for a list of any length. */
export function ListSheet<Item>({
  children,
  items,
  keyOf,
  renderItem,
  headingOf,
  whenEmpty,
  ...frame
}: ListSheetProps<Item>) {
  const styles = useStyles();

  function renderRow({ item, index }: ListRenderItemInfo<Item>) {
    const heading = headingOf?.(item, items[index - 1]);
    return (
      <>
        {heading && (
          <Label role="heading" kind="tag" ink="muted" numberOfLines={1} style={styles.heading}>
            {heading}
          </Label>
        )}
        <View style={styles.item}>{renderItem(item)}</View>
      </>
    );
  }

  return (
    <SheetFrame {...frame} isTall>
      {children && <View style={styles.controls}>{children}</View>}
      {items.length === 0 ? (
        whenEmpty
      ) : (
        <FlatList
          data={items}
          keyExtractor={keyOf}
          renderItem={renderRow}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.list}
        />
      )}
    </SheetFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  controls: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.inset,
    gap: SPACE.cards,
  },
  list: { borderTopWidth: 1, borderTopColor: palette.border },
  heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.cards, paddingBottom: SPACE.xs },
  item: {
    paddingHorizontal: SPACE.xs,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
}));
