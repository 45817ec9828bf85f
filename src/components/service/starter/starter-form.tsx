import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/forms/form-screen';
import { goBack } from '@/components/nav/go-back';
import { Banner } from '@/components/ui/banner';
import { Note } from '@/components/ui/note';
import { useToast } from '@/context/toast';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useOfferNotifications } from '@/hooks/notifications/use-offer-notifications';
import { useAddStarterSchedule } from '@/hooks/service/use-service-mutations';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import type { Coach } from '@/lib/records/coach';
import {
  createStarterSchema,
  createStarterValues,
  listMissingMeters,
  listOfferedGroups,
  listSelectedTemplates,
  type StarterContext,
} from '@/lib/service/starter-form';

import { StarterQuestions } from './starter-questions';
import { TemplateGroupSection } from './template-group-section';

interface StarterFormProps {
  coach: Coach;
  initialData: Pick<StarterContext, 'readings' | 'existingNames'>;
}

export function StarterForm({ coach, initialData }: StarterFormProps) {
  const { locale, formatCount } = useFormat();
  const today = useToday();
  const { showToast } = useToast();
  const addSchedule = useAddStarterSchedule();
  const offerNotifications = useOfferNotifications();
  // Saving reloads the data, which would empty the list while the screen closes.
  const [data] = useState(initialData);
  const context = { ...data, coach, today, locale };

  const form = useZodForm({
    defaultValues: createStarterValues(context),
    schema: createStarterSchema(context),
  });
  const [coachKind, generatorKind, selection] = useWatch({
    control: form.control,
    name: ['coachKind', 'generatorKind', 'selection'],
  });
  const choices = { coachKind, generatorKind, selection };
  const groups = listOfferedGroups(choices, context);
  const selectedTemplates = listSelectedTemplates(choices, context);
  const itemCountText = formatCount(selectedTemplates.length, 'item');
  const hasItems = data.existingNames.length > 0;

  function finishSave() {
    goBack();
    showToast(`${itemCountText} added`);
    void offerNotifications();
  }

  return (
    <FormScreen
      title="Typical schedule"
      subtitle={coach.name}
      form={form}
      saveLabel={selectedTemplates.length > 0 ? `Add ${itemCountText}` : 'Add items'}
      onSave={(schedule) => addSchedule(coach.id, schedule)}
      onSaved={finishSave}
    >
      <StarterQuestions
        control={form.control}
        coach={coach}
        missingMeters={listMissingMeters(selectedTemplates, data.readings)}
      />
      {coachKind !== null && groups.length === 0 ? (
        <Banner
          tone="ok"
          icon="checkmark-circle"
          title="Nothing left to add"
          message="Every typical item for this kind of coach is already on your schedule."
        />
      ) : (
        <Banner
          icon="book"
          title="Check your manuals"
          message="Intervals vary by model. You can edit them all later, and enter when each job was last done."
        />
      )}
      {groups.map((group) => (
        <TemplateGroupSection
          key={group.title}
          control={form.control}
          group={group}
          context={context}
          selectedTemplates={selectedTemplates}
          onToggle={(name, isSelected) =>
            form.setValue('selection', { ...selection, [name]: isSelected })
          }
        />
      ))}
      {hasItems && groups.length > 0 && <Note text="Items you already have aren't listed." />}
    </FormScreen>
  );
}
