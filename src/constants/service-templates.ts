/** Typical intervals for the starter schedule. Where sources differ, the shorter one is given. */

export type CoachKind = 'gasMotorhome' | 'dieselMotorhome' | 'towable';
export type GeneratorKind = 'gas' | 'diesel' | 'none';
export type ManufactureDateField = 'tireDate' | 'alarmDate';

export interface ServiceTemplate {
  /** Unique among the templates that apply to one coach. */
  name: string;
  /** Other names under which an owner may already track the same job. */
  aliases?: string[];
  miles?: number;
  months?: number;
  hours?: number;
  notes?: string;
  /** Set for a part that ages from manufacture. It names the form field that holds that date. */
  dateField?: ManufactureDateField;
}

const ENGINE_OIL = { name: 'Engine oil and filter', aliases: ['Engine oil', 'Oil change'] };

export const CHASSIS_TEMPLATES: Record<CoachKind, ServiceTemplate[]> = {
  gasMotorhome: [
    { ...ENGINE_OIL, miles: 5_000, months: 6 },
    { name: 'Engine air filter', miles: 30_000 },
    { name: 'Brake fluid', months: 36 },
    { name: 'Engine spark plugs', aliases: ['Spark plugs'], miles: 60_000 },
  ],
  dieselMotorhome: [
    { ...ENGINE_OIL, miles: 15_000, months: 12 },
    { name: 'Engine coolant check', aliases: ['Coolant check'], miles: 15_000, months: 6 },
    { name: 'Engine coolant flush', aliases: ['Coolant flush'], miles: 60_000, months: 24 },
    {
      name: 'Transmission fluid',
      miles: 150_000,
      months: 48,
      notes: 'This interval is for synthetic fluid.',
    },
  ],
  towable: [
    { name: 'Repack wheel bearings', aliases: ['Wheel bearings'], miles: 12_000, months: 12 },
    { name: 'Adjust brakes', miles: 3_000 },
    { name: 'Inspect brakes and breakaway switch', months: 12 },
  ],
};

const GENERATOR_OIL: ServiceTemplate = {
  name: 'Generator oil and filter',
  aliases: ['Generator oil'],
  months: 12,
  hours: 150,
  notes: 'Some models allow 250 hours.',
};
const GENERATOR_EXERCISE: ServiceTemplate = { name: 'Run generator under load', months: 1 };

export const GENERATOR_TEMPLATES: Record<GeneratorKind, ServiceTemplate[]> = {
  gas: [
    GENERATOR_OIL,
    { name: 'Generator air filter', months: 12, hours: 150 },
    { name: 'Generator spark plug', hours: 450 },
    GENERATOR_EXERCISE,
  ],
  diesel: [
    GENERATOR_OIL,
    { name: 'Generator air filter', months: 12 },
    { name: 'Generator fuel filter', months: 12 },
    { name: 'Generator spark arrestor', months: 12 },
    { name: 'Generator coolant flush', months: 24 },
    { name: 'Generator belt and hoses', months: 60 },
    GENERATOR_EXERCISE,
  ],
  none: [],
};

export const HOUSE_TEMPLATES: ServiceTemplate[] = [
  {
    name: 'Inspect roof seals',
    aliases: ['Roof seals'],
    months: 3,
    notes: 'Some warranties ask for an inspection every 6 months.',
  },
  { name: 'Water heater anode', months: 12 },
  { name: 'Propane leak test', months: 12 },
  { name: 'Sanitize fresh water', months: 6 },
  {
    name: 'Test CO and propane alarms',
    months: 1,
    notes: 'Alarm makers say to test weekly while the coach is in use.',
  },
  { name: 'Cycle slides', months: 1 },
  { name: 'Check battery water', months: 1 },
  {
    name: 'Replace CO alarm',
    months: 60,
    notes: 'Counts from the date of manufacture, printed on the alarm.',
    dateField: 'alarmDate',
  },
];

export const TIRE_TEMPLATES: ServiceTemplate[] = [
  {
    name: 'Inspect tires',
    months: 12,
    notes: 'Have a professional inspect them every year once they are 5 years old.',
  },
  {
    name: 'Replace tires by age',
    aliases: ['Replace tires'],
    months: 120,
    notes:
      'Counts from the date of manufacture. The last four digits of the DOT code on the sidewall are the week and year.',
    dateField: 'tireDate',
  },
];
