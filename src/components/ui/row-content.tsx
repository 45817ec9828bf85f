import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type ColorName, type TextVariant, type Tone } from '@/constants/theme';

import { Text } from './text';

/** Below this width, scaled by the font size, the value moves under the title. */
const MIN_TITLE_WIDTH = 104;

export interface RowContentProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** A trailing amount, or a status when it has a `valueTone`. */
  value?: string;
  valueTone?: Tone;
  /** A second line under `value`. */
  caption?: ReactNode;
  /** Spans the row under the text, such as a progress bar. */
  footer?: ReactNode;
}

/** Wraps a string in `Text`. An element styles itself. */
function renderLine(line: ReactNode, variant: TextVariant, color: ColorName) {
  if (typeof line !== 'string') return line;
  return line === '' ? null : (
    <Text variant={variant} color={color}>
      {line}
    </Text>
  );
}

/** The text of a `ListRow`. */
export function RowContent({
  title,
  subtitle,
  value,
  valueTone,
  caption,
  footer,
}: RowContentProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.content}>
      <View style={[styles.columns, footer ? styles.topAligned : null]}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          {renderLine(title, 'bodyStrong', 'textPrimary')}
          {renderLine(subtitle, 'caption', 'textSecondary')}
        </View>
        {Boolean(value ?? caption) && (
          <View style={styles.values}>
            {value !== undefined && (
              <Text
                variant={valueTone ? 'label' : 'bodyStrong'}
                color={valueTone}
                isTabular={!valueTone}
              >
                {value}
              </Text>
            )}
            {renderLine(caption, 'caption', 'textSecondary')}
          </View>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
  titles: { flexGrow: 1, flexShrink: 1 },
  values: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
});
