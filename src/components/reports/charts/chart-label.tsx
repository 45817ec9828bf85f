import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { fonts } from '@/constants/theme';

import { MAX_CHART_FONT_SCALE } from './chart-layout';

interface ChartLabelProps {
  text: string;
  isEmphasized?: boolean;
  style?: StyleProp<TextStyle>;
}

export function ChartLabel({ text, isEmphasized = false, style }: ChartLabelProps) {
  return (
    <Text
      variant="tab"
      color={isEmphasized ? 'textPrimary' : 'textSecondary'}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[isEmphasized && styles.emphasized, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ emphasized: { fontFamily: fonts.semibold } });
