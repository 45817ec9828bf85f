import { Fragment } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/forms/date-field';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { ServiceTemplate } from '@/constants/service-templates';
import { spacing } from '@/constants/theme';
import {
  suggestManufactureDate,
  type StarterContext,
  type StarterSchedule,
  type StarterValues,
} from '@/lib/service/starter-form';
import { describeTemplate, type TemplateGroup } from '@/lib/service/starter-templates';

const DATE_FIELD_TEXT = {
  tireDate: { label: 'Tires made on', hint: 'The DOT code ends with the week and year.' },
  alarmDate: { label: 'Alarm made on', hint: 'The date is printed on the alarm.' },
};

interface TemplateGroupSectionProps {
  control: Control<StarterValues, unknown, StarterSchedule>;
  group: TemplateGroup;
  context: StarterContext;
  selectedTemplates: ServiceTemplate[];
  onToggle: (name: string, isSelected: boolean) => void;
}

export function TemplateGroupSection({
  control,
  group,
  context,
  selectedTemplates,
  onToggle,
}: TemplateGroupSectionProps) {
  const { coach, today, locale } = context;
  const selectedCount = group.templates.filter((template) =>
    selectedTemplates.includes(template),
  ).length;
  const suggestionHint = suggestManufactureDate(context) ? 'Suggested from the model year. ' : '';

  function renderTemplate(template: ServiceTemplate) {
    const { name, dateField } = template;
    const isSelected = selectedTemplates.includes(template);
    const intervals = describeTemplate(template, coach.unit, locale);
    return (
      <Fragment key={name}>
        <CheckboxRow
          label={name}
          description={dateField ? `${intervals} from the date of manufacture` : intervals}
          value={isSelected}
          onChange={(isChecked) => onToggle(name, isChecked)}
        />
        {dateField && isSelected && (
          <View style={styles.dateField}>
            <DateField
              control={control}
              name={dateField}
              label={DATE_FIELD_TEXT[dateField].label}
              hint={suggestionHint + DATE_FIELD_TEXT[dateField].hint}
              placeholder="Choose a date"
              maximumDate={today}
            />
          </View>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <SectionHeader title={group.title} detail={`${selectedCount} of ${group.templates.length}`} />
      <RowGroup>{group.templates.map(renderTemplate)}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
