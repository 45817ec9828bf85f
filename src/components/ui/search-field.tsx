import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxColors = isFocused
    ? { backgroundColor: colors.surface, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
  return (
    <View style={[styles.box, boxColors]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          iconSize={18}
          variant="plain"
          tone="neutral"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
