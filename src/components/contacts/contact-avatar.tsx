import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getInitials } from '@/lib/contacts/contact-name';

const AVATAR_TONES: Tone[] = [
  'primary',
  'campground',
  'fuel',
  'maintenance',
  'restaurant',
  'expense',
];
const LARGE_SIZE = 64;

function selectTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'primary';
}

/** Decorative: the name is always beside it. */
export function ContactAvatar({ name, isLarge = false }: { name: string; isLarge?: boolean }) {
  const { colors } = useTheme();
  const tone = selectTone(name);
  const size = isLarge ? LARGE_SIZE : sizes.tile;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant={isLarge ? 'title' : 'bodyStrong'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
