import { StyleSheet, View } from 'react-native';

import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { ImportQuestion } from '@/lib/csv-import/analyze/questions';

const MAX_SEGMENT_COUNT = 3;

interface QuestionGroupProps {
  question: ImportQuestion;
  value: string | null;
  onChange: (value: string | null) => void;
}

export function QuestionGroup({
  question: { title, options },
  value,
  onChange,
}: QuestionGroupProps) {
  const fitsSegments =
    options.length <= MAX_SEGMENT_COUNT && options.every(({ description }) => !description);
  return (
    <View style={styles.group}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {fitsSegments ? (
        <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
      ) : (
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
