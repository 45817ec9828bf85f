import { useContext, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IsInCardRowContext } from './card-row';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { RowContent, type RowContentProps } from './row-content';
import { RowDivider } from './row-divider';
import { getDeleteActionProps, SwipeableRow } from './swipeable-row';

const ROW_PADDING = 14;
const TEXT_INSET = ROW_PADDING + sizes.tile + spacing.md;

interface ListRowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, such as with a thumbnail. */
  leading?: ReactNode;
  /** A trailing element that is not interactive. */
  accessory?: ReactNode;
  /** A trailing control. It is a sibling of the pressable area, so screen readers reach both. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** The accessible name. The default joins the row's strings. */
  label?: string;
  /** Read by screen readers after the name. */
  hint?: string;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Adds swipe-to-delete and its accessibility action. The caller asks for confirmation. */
  onDelete?: () => void;
}

function joinStrings({ title, subtitle, value, caption }: RowContentProps): string {
  return [title, subtitle, value, caption]
    .filter((part) => typeof part === 'string' && part !== '')
    .join(', ');
}

export function ListRow({
  icon,
  tone,
  leading,
  accessory,
  control,
  hasChevron,
  label,
  hint,
  role = 'button',
  'aria-checked': isChecked,
  isDisabled,
  onPress,
  onDelete,
  ...contentProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isInCardRow = useContext(IsInCardRowContext);
  // Releasing a swipe must not also press the row.
  const [isSwiping, setIsSwiping] = useState(false);
  const bodyStyle = [styles.body, isInCardRow && styles.paddedBody, isDisabled && styles.disabled];
  const deleteActionProps = onDelete && getDeleteActionProps(onDelete);

  const body = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <RowContent {...contentProps} />
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  const row = (
    <View style={[styles.row, isInCardRow && { backgroundColor: colors.surface }]}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={label ?? (joinStrings(contentProps) || undefined)}
          aria-checked={isChecked}
          accessibilityHint={hint}
          disabled={isDisabled || isSwiping}
          onPress={() => onPress()}
          {...deleteActionProps}
          style={({ pressed }) => [
            bodyStyle,
            pressed && (isInCardRow ? { backgroundColor: colors.surfaceMuted } : styles.dimmed),
          ]}
        >
          {body}
        </Pressable>
      ) : (
        <View accessible aria-label={label} {...deleteActionProps} style={bodyStyle}>
          {body}
        </View>
      )}
      {control ? <View style={isInCardRow && styles.paddedControl}>{control}</View> : null}
      {isInCardRow && <RowDivider inset={(leading ?? icon) ? TEXT_INSET : ROW_PADDING} />}
    </View>
  );

  return onDelete ? (
    <SwipeableRow onDelete={onDelete} onSwipingChange={setIsSwiping}>
      {row}
    </SwipeableRow>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  paddedBody: { minHeight: 56, paddingHorizontal: ROW_PADDING, paddingVertical: spacing.md },
  paddedControl: { paddingRight: ROW_PADDING },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
