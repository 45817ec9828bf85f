import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/number-field';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useReplaceMeter } from '@/hooks/readings/use-replace-meter';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatNumberInput, parseNumberInput } from '@/lib/number-input';
import { getMeterLabel } from '@/lib/readings/meter-labels';
import { createReplacementSchema } from '@/lib/readings/reading-forms';
import type { Coach } from '@/lib/records/coach';
import type { Reading } from '@/lib/records/reading';
import { getMeterUnit, type Meter } from '@/lib/units';

interface ReplaceMeterFormProps {
  coach: Coach;
  meter: Meter;
  /** The last reading of the old meter. */
  current: Reading;
  value: number;
}

export function ReplaceMeterForm({ coach, meter, current, value }: ReplaceMeterFormProps) {
  const { locale } = useFormat();
  const today = useToday();
  const replaceMeter = useReplaceMeter(coach, current.value);
  const form = useZodForm({
    defaultValues: {
      date: today,
      oldMeterValue: formatNumberInput(current.value, locale),
      // A used meter does not start at 0, and a guess would shift every due value.
      newMeterValue: value === 0 ? '0' : '',
      value: formatNumberInput(value, locale),
    },
    schema: createReplacementSchema(current, today),
    toSchemaInput: (values) => ({
      date: values.date,
      oldMeterValue: parseNumberInput(values.oldMeterValue, locale),
      newMeterValue: parseNumberInput(values.newMeterValue, locale),
      value: parseNumberInput(values.value, locale),
    }),
  });
  const fieldProps = { control: form.control, suffix: getMeterUnit(meter, coach.unit) };

  return (
    <FormScreen
      title="Meter replaced"
      subtitle={`${coach.name} · ${getMeterLabel(meter, coach)}`}
      form={form}
      onSave={(replacement) => replaceMeter({ ...replacement, meter })}
    >
      <Banner
        icon="swap-horizontal"
        message="Your history keeps what the old meter showed, and what's due carries across to the new one."
      />
      <Card>
        <DateField control={form.control} name="date" label="Replaced on" maximumDate={today} />
        <NumberField {...fieldProps} name="oldMeterValue" label="Old meter's last reading" />
        <NumberField
          {...fieldProps}
          name="newMeterValue"
          label="New meter's first reading"
          hint="A brand-new meter starts at 0."
        />
        <NumberField {...fieldProps} name="value" label="New meter today" isLast />
      </Card>
    </FormScreen>
  );
}
