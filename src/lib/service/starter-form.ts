/** The starter schedule's form: its values, its rules and the items that it produces. */
import { z } from 'zod';

import type {
  CoachKind,
  GeneratorKind,
  ManufactureDateField,
  ServiceTemplate,
} from '@/constants/service-templates';

import type { CalendarDate } from '../dates/calendar-date';
import { parseNumberInput } from '../number-input';
import type { Coach } from '../records/coach';
import { readingField } from '../records/fields';
import type { CurrentReadings } from '../records/reading';
import type { ServiceItemFields } from '../records/service-item';
import { getDefaultThresholds } from '../service-status';
import { METERS, type Meter } from '../units';
import { getTemplateIntervals, listTemplateGroups, type TemplateGroup } from './starter-templates';

export interface StarterContext {
  coach: Coach;
  readings: CurrentReadings;
  existingNames: string[];
  today: CalendarDate;
  locale: string;
}

export interface StarterValues
  extends Record<Meter, string>, Record<ManufactureDateField, CalendarDate | null> {
  coachKind: CoachKind | null;
  generatorKind: GeneratorKind | null;
  /** The owner's changes to the default selection, by template name. */
  selection: Record<string, boolean>;
}

export interface StarterSchedule {
  items: ServiceItemFields[];
  /** The typed values of meters that have no reading yet. */
  firstReadings: Partial<Record<Meter, number>>;
}

/** Returns January 1 of the model year, or null when that is unknown or not in the past. */
export function suggestManufactureDate({ coach, today }: StarterContext): CalendarDate | null {
  const date = `${coach.year}-01-01`;
  return coach.year !== null && date < today ? date : null;
}

export function createStarterValues(context: StarterContext): StarterValues {
  return {
    coachKind: context.coach.isTowable ? 'towable' : null,
    generatorKind: context.coach.hasGenerator ? null : 'none',
    selection: {},
    tireDate: suggestManufactureDate(context),
    alarmDate: suggestManufactureDate(context),
    odometer: '',
    genHours: '',
  };
}

type Choices = Pick<StarterValues, 'coachKind' | 'generatorKind' | 'selection'>;

export function listOfferedGroups(choices: Choices, context: StarterContext): TemplateGroup[] {
  const { coachKind, generatorKind } = choices;
  return coachKind
    ? listTemplateGroups(coachKind, generatorKind ?? 'none', context.existingNames)
    : [];
}

/** Every template starts selected, except one that needs a date for which there is no suggestion. */
export function listSelectedTemplates(choices: Choices, context: StarterContext) {
  const hasSuggestedDate = suggestManufactureDate(context) !== null;
  return listOfferedGroups(choices, context)
    .flatMap((group) => group.templates)
    .filter(({ name, dateField }) => choices.selection[name] ?? (!dateField || hasSuggestedDate));
}

/** Lists the meters that `templates` count and that have no reading to count from. */
export function listMissingMeters(
  templates: ServiceTemplate[],
  readings: CurrentReadings,
): Meter[] {
  const isCounted = {
    odometer: templates.some(({ miles }) => miles !== undefined),
    genHours: templates.some(({ hours }) => hours !== undefined),
  };
  return METERS.filter((meter) => isCounted[meter] && readings[meter] === null);
}

function buildItem(
  template: ServiceTemplate,
  values: StarterValues,
  firstReadings: StarterSchedule['firstReadings'],
  context: StarterContext,
): ServiceItemFields {
  const { coach, readings, today } = context;
  const intervals = getTemplateIntervals(template, coach.unit);
  const fields = {
    name: template.name,
    notes: template.notes ?? '',
    ...intervals,
    ...getDefaultThresholds(intervals),
  };
  const manufactureDate = template.dateField && values[template.dateField];
  if (manufactureDate) {
    return {
      ...fields,
      lastDoneDate: manufactureDate,
      lastDoneOdometer: null,
      lastDoneGenHours: null,
      isBaselineEstimated: manufactureDate === suggestManufactureDate(context),
    };
  }
  return {
    ...fields,
    lastDoneDate: today,
    lastDoneOdometer: readings.odometer?.value ?? firstReadings.odometer ?? null,
    lastDoneGenHours: readings.genHours?.value ?? firstReadings.genHours ?? null,
    isBaselineEstimated: true,
  };
}

export function createStarterSchema(context: StarterContext): z.ZodType<StarterSchedule> {
  return z.custom<StarterValues>().transform((values, { addIssue }) => {
    const addError = (name: keyof StarterValues, message: string | undefined) =>
      addIssue({ code: 'custom', path: [name], message });
    const templates = listSelectedTemplates(values, context);

    if (values.coachKind === null) addError('coachKind', 'Choose your kind of coach');
    else if (templates.length === 0) addError('selection', 'Select at least one item to add.');
    if (values.generatorKind === null) addError('generatorKind', 'Choose your generator, or None');
    for (const { dateField } of templates) {
      if (dateField && values[dateField] === null) {
        addError(dateField, 'Choose the date, or deselect this item');
      }
    }

    const firstReadings: StarterSchedule['firstReadings'] = {};
    for (const meter of listMissingMeters(templates, context.readings)) {
      const reading = readingField.safeParse(parseNumberInput(values[meter], context.locale));
      if (reading.success) firstReadings[meter] = reading.data;
      else addError(meter, reading.error.issues[0]?.message);
    }
    const items = templates.map((template) => buildItem(template, values, firstReadings, context));
    return { items, firstReadings };
  });
}
