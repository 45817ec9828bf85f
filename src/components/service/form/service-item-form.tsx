import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { goBack } from '@/components/nav/go-back';
import { Card } from '@/components/ui/card';
import { useToast } from '@/context/toast';
import { useOfferNotifications } from '@/hooks/notifications/use-offer-notifications';
import { openServiceList } from '@/hooks/service/open-service-list';
import { useItemForm } from '@/hooks/service/use-item-form';
import { useDeleteServiceItem, useSaveServiceItem } from '@/hooks/service/use-service-mutations';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import type { ServiceItem } from '@/lib/records/service-item';
import type { CoachMeters, ServiceDetail } from '@/lib/service/service-detail';

import { getDeletePrompt } from '../delete-prompt';
import { BaselineFields } from './baseline-fields';
import { IntervalFields } from './interval-fields';
import { ThresholdFields } from './threshold-fields';

interface ServiceItemFormProps {
  meters: CoachMeters;
  /** Absent for a new item. */
  detail?: ServiceDetail;
  isRetypingBaseline?: boolean;
}

export function ServiceItemForm({
  meters,
  detail,
  isRetypingBaseline = false,
}: ServiceItemFormProps) {
  const { locale } = useFormat();
  const today = useToday();
  const { showToast } = useToast();
  const saveItem = useSaveServiceItem();
  const deleteItem = useDeleteServiceItem();
  const offerNotifications = useOfferNotifications();

  const { coach } = meters;
  const item = detail?.scheduled.item ?? null;
  const context = { ...meters, item, isRetypingBaseline, today, locale };
  const itemForm = useItemForm(context);
  const { form } = itemForm;

  function finishSave() {
    goBack();
    showToast(item ? 'Service item saved' : 'Service item added');
    void offerNotifications();
  }

  function createDeleteAction({ id, name }: ServiceItem) {
    const { title, message } = getDeletePrompt(name);
    return {
      label: 'Delete item',
      confirmTitle: title,
      confirmMessage: message,
      onDelete: () => deleteItem(id),
      onDeleted: () => {
        openServiceList();
        showToast('Service item deleted');
      },
    };
  }

  return (
    <FormScreen
      title={item ? 'Edit service item' : 'New service item'}
      subtitle={coach.name}
      form={form}
      onSave={(fields) => saveItem({ id: item?.id, coachId: coach.id, fields, isRetypingBaseline })}
      onSaved={finishSave}
      deleteAction={item ? createDeleteAction(item) : undefined}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Such as Engine oil and filter"
        />
      </Card>
      <IntervalFields itemForm={itemForm} coach={coach} />
      <BaselineFields form={form} context={context} detail={detail} />
      <ThresholdFields itemForm={itemForm} context={context} />
      <Card>
        <TextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Part numbers, oil type, quantities"
          isMultiline
        />
      </Card>
    </FormScreen>
  );
}
