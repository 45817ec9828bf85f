/** The wording of what the import asks. An ambiguous cell is shown as each answer would read it. */
import { ENTRY_NAMES, FUEL_KIND_LABELS } from '@/constants/entry-labels';

import { formatDate } from '../../format/date-format';
import { formatCount, formatNumber } from '../../format/number-format';
import { ENTRY_TYPES, FUEL_KINDS } from '../../records/log-entry';
import { parseDateCell, type DateOrder } from '../cells/dates';
import { parseNumberCell, type DecimalSeparator } from '../cells/numbers';
import type { ImportChoices, ImportInput } from '../types';
import type { ImportAnalysis } from './analyze-source';
import type { DateNotation } from './detect-date-order';

export interface ImportQuestion<Input extends ImportInput = ImportInput> {
  title: string;
  options: { value: ImportChoices[Input]; label: string; description?: string }[];
}

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

function describeDateOrder({
  ambiguousDate,
  possibleOrders,
}: DateNotation): ImportQuestion<'dateOrder'> {
  if (!ambiguousDate) {
    const orders = ['monthFirst', 'dayFirst'] as const;
    return {
      title: 'The dates are written both ways. Which way is right?',
      options: orders.map((value) => ({ value, label: DATE_ORDER_LABELS[value] })),
    };
  }
  const candidates = parseDateCell(ambiguousDate);
  return {
    title: `Which date is ${ambiguousDate}?`,
    options: possibleOrders.map((value) => ({
      value,
      label: formatDate(candidates[value] ?? ''),
      description: DATE_ORDER_LABELS[value],
    })),
  };
}

function describeDecimalSeparator(
  digits: string,
  locale: string,
): ImportQuestion<'decimalSeparator'> {
  const name = digits.includes(',') ? 'comma' : 'point';
  const createOption = (value: DecimalSeparator) => {
    const number = parseNumberCell({ digits, isNegative: false, mark: '' }, value) ?? 0;
    return digits.includes(value)
      ? {
          value,
          label: `About ${formatNumber(number, locale)}`,
          description: `The ${name} marks decimals`,
        }
      : { value, label: String(number), description: `The ${name} groups thousands` };
  };
  return { title: `Which number is ${digits}?`, options: [createOption('.'), createOption(',')] };
}

const FIXED_QUESTIONS: {
  [
    Input in Exclude<ImportInput, 'vehicle' | 'dateOrder' | 'decimalSeparator'>
  ]: ImportQuestion<Input>;
} = {
  entryType: {
    title: 'What is a row with no type or category?',
    options: ENTRY_TYPES.map((value) => ({ value, label: ENTRY_NAMES[value] })),
  },
  distanceUnit: {
    title: 'What is the odometer in?',
    options: [
      { value: 'mi', label: 'Miles' },
      { value: 'km', label: 'Kilometers' },
    ],
  },
  volumeUnit: {
    title: 'What is the fuel measured in?',
    options: [
      { value: 'gal', label: 'US gallons' },
      { value: 'L', label: 'Liters' },
      { value: 'ukGal', label: 'UK gallons' },
    ],
  },
  fuelKind: {
    title: 'Which fuel is it?',
    options: FUEL_KINDS.map((value) => ({ value, label: FUEL_KIND_LABELS[value] })),
  },
};

/** Answering that untyped rows are fuel raises the question of which fuel. */
export function listAskedInputs({ requiredInputs }: ImportAnalysis, choices: ImportChoices) {
  const needsFuelKind = choices.entryType === 'fuel' && !requiredInputs.includes('fuelKind');
  return needsFuelKind ? [...requiredInputs, 'fuelKind' as const] : requiredInputs;
}

export function describeQuestion(
  input: ImportInput,
  { vehicles, notation }: ImportAnalysis,
  locale: string,
): ImportQuestion {
  switch (input) {
    case 'vehicle':
      return {
        title: 'Which vehicle do you want to import?',
        options: vehicles.map(({ name, rowCount }) => ({
          value: name,
          label: name,
          description: formatCount(rowCount, locale, 'row'),
        })),
      };
    case 'dateOrder':
      return describeDateOrder(notation);
    case 'decimalSeparator':
      return describeDecimalSeparator(notation.ambiguousNumber?.digits ?? '', locale);
    default:
      return FIXED_QUESTIONS[input];
  }
}
