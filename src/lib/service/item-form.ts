/** Converts between the service item form, whose numbers are text, and the stored fields. */
import type { CalendarDate } from '../dates/calendar-date';
import { formatNumberInput, parseNumberInput } from '../number-input';
import { classifyReading } from '../readings/meter-history';
import { listCoachMeters } from '../readings/meter-labels';
import {
  BASELINE_FIELDS,
  serviceItemFieldsSchema,
  type ServiceItem,
} from '../records/service-item';
import {
  getDefaultThresholds,
  type ServiceBaseline,
  type ServiceIntervals,
  type ServiceThresholds,
} from '../service-status';
import { formatReading, type Meter } from '../units';
import type { CoachMeters } from './service-detail';

type NumberFieldName =
  keyof ServiceIntervals | keyof ServiceThresholds | (typeof BASELINE_FIELDS)[Meter];

export interface ItemFormValues extends Record<NumberFieldName, string> {
  name: string;
  notes: string;
  lastDoneDate: CalendarDate | null;
  isBaselineEstimated: boolean;
}

export interface ItemFormContext extends CoachMeters {
  /** Null for a new item. */
  item: ServiceItem | null;
  /** The owner came to enter or fix the baseline, so even unchanged values count as newly typed. */
  isRetypingBaseline?: boolean;
  today: CalendarDate;
  locale: string;
}

const BLANK_INTERVALS = { intervalDistance: null, intervalMonths: null, intervalGenHours: null };

/** An estimate never prefills the last-done fields, so only what the owner enters can replace it. */
export function createItemFormValues(context: ItemFormContext): ItemFormValues {
  const { item, isRetypingBaseline, today, locale } = context;
  const toText = (value: number | null = null) => formatNumberInput(value, locale);
  const thresholds = item ?? getDefaultThresholds(BLANK_INTERVALS);
  const typedBaseline = item?.isBaselineEstimated ? null : item;
  return {
    name: item?.name ?? '',
    notes: item?.notes ?? '',
    intervalDistance: toText(item?.intervalDistance),
    intervalMonths: toText(item?.intervalMonths),
    intervalGenHours: toText(item?.intervalGenHours),
    soonDistance: toText(thresholds.soonDistance),
    soonDays: toText(thresholds.soonDays),
    soonGenHours: toText(thresholds.soonGenHours),
    lastDoneDate: item ? (typedBaseline?.lastDoneDate ?? null) : today,
    lastDoneOdometer: toText(typedBaseline?.lastDoneOdometer),
    lastDoneGenHours: toText(typedBaseline?.lastDoneGenHours),
    isBaselineEstimated: !isRetypingBaseline && (item?.isBaselineEstimated ?? false),
  };
}

/** Returns the default thresholds for the typed intervals. An invalid interval counts as blank. */
export function getFormDefaultThresholds(
  values: Record<keyof ServiceIntervals, string>,
  locale: string,
): ServiceThresholds {
  const parseInterval = (text: string) => {
    const interval = parseNumberInput(text, locale);
    return interval !== null && interval > 0 ? interval : null;
  };
  return getDefaultThresholds({
    intervalDistance: parseInterval(values.intervalDistance),
    intervalMonths: parseInterval(values.intervalMonths),
    intervalGenHours: parseInterval(values.intervalGenHours),
  });
}

/**
 * Returns the baseline for "Not sure": the stored estimate, or else today's readings. A reading
 * that is null here must be typed.
 */
export function getEstimatedBaseline({ item, readings, today }: ItemFormContext): ServiceBaseline {
  const estimate = item?.isBaselineEstimated ? item : null;
  const getReading = (meter: Meter) => {
    const current = readings[meter];
    if (!estimate) return current?.value ?? null;
    // A value from a replacement meter would be read as a value of the meter on the estimate's date.
    return estimate[BASELINE_FIELDS[meter]] ?? (current?.meterIndex === 0 ? current.value : null);
  };
  return {
    lastDoneDate: estimate?.lastDoneDate ?? today,
    lastDoneOdometer: getReading('odometer'),
    lastDoneGenHours: getReading('genHours'),
  };
}

/** Returns the input of `createItemFormSchema`. A blank threshold takes its default. */
export function toItemFields(values: ItemFormValues, context: ItemFormContext) {
  const { coach, item, locale } = context;
  const parseField = (name: NumberFieldName) => parseNumberInput(values[name], locale);
  const defaults = getFormDefaultThresholds(values, locale);
  const estimate = values.isBaselineEstimated ? getEstimatedBaseline(context) : null;
  const fields = {
    ...values,
    intervalDistance: parseField('intervalDistance'),
    intervalMonths: parseField('intervalMonths'),
    intervalGenHours: parseField('intervalGenHours'),
    soonDistance: parseField('soonDistance') ?? defaults.soonDistance,
    soonDays: parseField('soonDays') ?? defaults.soonDays,
    soonGenHours: parseField('soonGenHours') ?? defaults.soonGenHours,
    lastDoneDate: estimate?.lastDoneDate ?? values.lastDoneDate,
    lastDoneOdometer: estimate?.lastDoneOdometer ?? parseField('lastDoneOdometer'),
    lastDoneGenHours: estimate?.lastDoneGenHours ?? parseField('lastDoneGenHours'),
  };
  // The hours fields are hidden without a generator, and must survive until it is turned on again.
  return coach.hasGenerator
    ? fields
    : { ...fields, lastDoneGenHours: item?.lastDoneGenHours ?? null };
}

/** Returns the error for a changed last-done reading that is above the current reading, or null. */
function getBaselineReadingError(meter: Meter, fields: ServiceBaseline, context: ItemFormContext) {
  const { coach, item, readings, events, locale } = context;
  const name = BASELINE_FIELDS[meter];
  const { [name]: value, lastDoneDate: date } = fields;
  const current = readings[meter];
  const isUnchanged =
    !context.isRetypingBaseline && item?.[name] === value && item.lastDoneDate === date;
  if (value === null || current === null || isUnchanged) return null;

  const typed = classifyReading(
    { source: 'entry', date, value, sequence: Infinity },
    events[meter],
  );
  if (typed.lifetimeValue <= current.lifetimeValue) return null;
  const currentText = formatReading(current.value, meter, coach.unit, locale);
  return `Can't be above the current reading, ${currentText}`;
}

/** Adds the rules that depend on the coach to the record's schema. */
export function createItemFormSchema(context: ItemFormContext) {
  const { hasGenerator } = context.coach;
  return serviceItemFieldsSchema.superRefine((fields, refinement) => {
    const addError = (name: keyof ItemFormValues, message: string) =>
      refinement.addIssue({ code: 'custom', path: [name], message });

    if (!hasGenerator && (fields.intervalDistance ?? fields.intervalMonths) === null) {
      addError('intervalDistance', 'Enter at least one interval');
    }
    if (fields.lastDoneDate > context.today) addError('lastDoneDate', "Can't be in the future");
    for (const meter of listCoachMeters(context.coach)) {
      const message = getBaselineReadingError(meter, fields, context);
      if (message) addError(BASELINE_FIELDS[meter], message);
    }
  });
}
