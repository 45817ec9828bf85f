import { StyleSheet, Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { splitMarkedText, type MarkedText } from '@/lib/search/marked-text';

export function HighlightedText({
  text,
  isTitle = false,
}: {
  text: MarkedText;
  isTitle?: boolean;
}) {
  const { colors } = useTheme();
  const matchStyle = [
    styles.match,
    { color: colors.textPrimary, backgroundColor: colors.dueSoonTint },
  ];
  return (
    <Text
      variant={isTitle ? 'bodyStrong' : 'caption'}
      color={isTitle ? 'textPrimary' : 'textSecondary'}
      numberOfLines={4}
    >
      {splitMarkedText(text).map((part, index) =>
        part.isMatch ? (
          <NativeText key={index} style={matchStyle}>
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { fontFamily: fonts.semibold } });
