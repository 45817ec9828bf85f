import { getDefaultThresholds } from '@/lib/service-status';
import { saveServiceItem } from '@/operations/service/save-service-item';

import { getSampleReadings, type SampleCoach } from './sample-coach';

type Completion = [daysAgo: number, costMinor: number, vendor: string];

interface SampleItem {
  name: string;
  distance?: number;
  months?: number;
  hours?: number;
  completions: Completion[];
}

const BASELINE_DAYS_AGO = 1_000;
const SELF = 'Did it myself';

const SAMPLE_ITEMS: SampleItem[] = [
  {
    name: 'Generator oil and filter',
    hours: 150,
    completions: [
      [770, 5_820, SELF],
      [408, 14_900, 'Gulf Coast RV'],
    ],
  },
  {
    name: 'Engine oil and filter',
    distance: 15_000,
    months: 12,
    completions: [
      [930, 16_435, SELF],
      [630, 38_900, 'Gulf Coast RV'],
      [321, 41_280, 'Mesa Diesel'],
    ],
  },
  {
    name: 'Inspect roof seals',
    months: 6,
    completions: [
      [350, 2_398, SELF],
      [166, 3_450, SELF],
    ],
  },
  { name: 'Sanitize fresh water', months: 12, completions: [[273, 689, SELF]] },
  { name: 'Engine air filter', distance: 30_000, completions: [[399, 18_640, 'Gulf Coast RV']] },
  { name: 'Propane leak test', months: 12, completions: [[160, 8_500, 'High Desert Propane']] },
  {
    name: 'Coolant flush',
    distance: 60_000,
    months: 24,
    completions: [[321, 52_400, 'Mesa Diesel']],
  },
  { name: 'Water heater anode', months: 12, completions: [[140, 2_149, SELF]] },
  { name: 'Inspect tires', months: 12, completions: [[118, 6_000, 'Canyon Tire']] },
  {
    name: 'Transmission fluid',
    distance: 150_000,
    months: 48,
    completions: [[630, 71_250, 'Gulf Coast RV']],
  },
  { name: 'Generator air filter', months: 12, completions: [[95, 3_275, SELF]] },
  {
    name: 'Run generator under load',
    months: 1,
    completions: [
      [33, 0, SELF],
      [2, 0, SELF],
    ],
  },
  { name: 'Lubricate slides', months: 6, completions: [[41, 1_899, SELF]] },
  { name: 'Replace CO alarm', months: 60, completions: [] },
];

/** Adds 14 items with their history: one Overdue, two Due Soon and the rest OK. */
export async function addSampleService({ context, coachId, getDate, addEntry }: SampleCoach) {
  const baseline = getSampleReadings(BASELINE_DAYS_AGO);
  for (const { name, distance, months, hours, completions } of SAMPLE_ITEMS) {
    const intervals = {
      intervalDistance: distance ?? null,
      intervalMonths: months ?? null,
      intervalGenHours: hours ?? null,
    };
    const serviceItemId = await saveServiceItem(context, {
      coachId,
      fields: {
        name,
        notes: '',
        ...intervals,
        ...getDefaultThresholds(intervals),
        lastDoneDate: getDate(BASELINE_DAYS_AGO),
        lastDoneOdometer: baseline.odometer,
        lastDoneGenHours: baseline.genHours,
        isBaselineEstimated: false,
      },
    });
    for (const [daysAgo, costMinor, vendor] of completions) {
      await addEntry('maintenance', daysAgo, {
        ...getSampleReadings(daysAgo),
        costMinor,
        vendor,
        completedItems: [{ serviceItemId, name }],
      });
    }
  }
  await addEntry('maintenance', 7, {
    ...getSampleReadings(7),
    title: 'Inverter replaced',
    costMinor: 58_999,
    vendor: 'Mesa RV Electric',
    notes: 'The old unit tripped under the microwave. Two-year warranty on the new one.',
  });
}
