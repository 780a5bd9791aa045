import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTitle } from '../ui/Card';
import { Divider } from '../ui/RowGroup';

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'onEndReached'> {
  /** Scrolls above the card. */
  header: ReactNode;
  title: string;
  /** A control at the right end of the title. */
  titleAction?: ReactNode;
  renderRow: (item: Item) => ReactNode;
  /** Follows the last row, inside the card. */
  footer?: ReactNode;
  paddingBottom: number;
}

/** A virtualized list whose rows are drawn as one card. */
export function CardList<Item extends { id: string }>({
  header,
  title,
  titleAction,
  renderRow,
  footer,
  paddingBottom,
  ...listProps
}: CardListProps<Item>) {
  return (
    <FlashList
      {...listProps}
      testID="card-list"
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View className="bg-surface px-4">
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          <View className="rounded-t-card bg-surface px-4 pt-4">
            <CardTitle title={title}>{titleAction}</CardTitle>
          </View>
        </View>
      }
      ListFooterComponent={<View className="min-h-6 rounded-b-card bg-surface px-4">{footer}</View>}
      onEndReachedThreshold={1}
      // Anchoring would scroll the header away when a row is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
