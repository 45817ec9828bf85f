import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { darkTheme, radius, sizes, spacing } from '@/constants/theme';

interface PagingButtonsProps {
  index: number;
  pageCount: number;
  onStep: (step: number) => void;
}

/** Arrows over the edges of a photo, for moving between photos without a swipe. */
export function PagingButtons({ index, pageCount, onStep }: PagingButtonsProps) {
  return (
    <>
      {index > 0 && (
        <View style={[styles.button, { left: spacing.sm }]}>
          <IconButton
            label="Previous photo"
            icon="chevron-back"
            variant="plain"
            color="onHero"
            onPress={() => onStep(-1)}
          />
        </View>
      )}
      {index < pageCount - 1 && (
        <View style={[styles.button, { right: spacing.sm }]}>
          <IconButton
            label="Next photo"
            icon="chevron-forward"
            variant="plain"
            color="onHero"
            onPress={() => onStep(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touchTarget / 2,
    borderRadius: radius.pill,
    backgroundColor: darkTheme.colors.scrim,
  },
});
