import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type Ref } from 'react';

import { spacing } from '@/constants/theme';
import { useListMotion } from '@/hooks/use-list-motion';

import { AnimatedListItem } from './animated-list-item';
import {
  BottomPaddingContext,
  IsInFixedScreenContext,
  IsInScreenListContext,
} from './screen-context';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** The virtualized content of a `Screen` that has `isScrollable={false}`. */
export function ScreenList<Item>({ renderItem, ...props }: ScreenListProps<Item>) {
  const paddingBottom = useContext(BottomPaddingContext);
  const { data, keyExtractor } = props;
  const motion = useListMotion(data && keyExtractor ? data.map(keyExtractor) : []);
  return (
    <IsInFixedScreenContext value={false}>
      <IsInScreenListContext value>
        <FlashList
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // The default anchoring would insert a new first row above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
          renderItem={(info) => (
            <AnimatedListItem index={info.index} motion={motion}>
              {renderItem?.(info)}
            </AnimatedListItem>
          )}
          {...props}
        />
      </IsInScreenListContext>
    </IsInFixedScreenContext>
  );
}
