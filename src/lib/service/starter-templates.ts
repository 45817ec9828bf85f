import {
  CHASSIS_TEMPLATES,
  GENERATOR_TEMPLATES,
  HOUSE_TEMPLATES,
  TIRE_TEMPLATES,
  type CoachKind,
  type GeneratorKind,
  type ServiceTemplate,
} from '@/constants/service-templates';

import type { ServiceIntervals } from '../service-status';
import { formatReading, type DistanceUnit } from '../units';
import { formatMonthInterval } from './trigger-text';

export interface TemplateGroup {
  title: string;
  templates: ServiceTemplate[];
}

const DISTANCE_STEP = 1_000;
/** The round factor of service manuals, which give 60,000 mi as 96,000 km. */
const KILOMETERS_PER_MILE = 1.6;
/** The factor that service manuals use: 60,000 mi is printed as 96,000 km. */

/** Names with the same key are the same job: case, spacing and punctuation are ignored. */
function toNameKey(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[\s.,/-]/g, '');
}

/** Lists the templates for a coach, without those that `existingNames` already covers. */
export function listTemplateGroups(
  coachKind: CoachKind,
  generatorKind: GeneratorKind,
  existingNames: string[],
): TemplateGroup[] {
  const existingKeys = new Set(existingNames.map(toNameKey));
  const isMissing = ({ name, aliases = [] }: ServiceTemplate) =>
    ![name, ...aliases].some((candidate) => existingKeys.has(toNameKey(candidate)));

  return [
    {
      title: coachKind === 'towable' ? 'Wheels and brakes' : 'Chassis',
      templates: CHASSIS_TEMPLATES[coachKind],
    },
    { title: 'Generator', templates: GENERATOR_TEMPLATES[generatorKind] },
    { title: 'House', templates: HOUSE_TEMPLATES },
    { title: 'Tires', templates: TIRE_TEMPLATES },
  ]
    .map((group) => ({ ...group, templates: group.templates.filter(isMissing) }))
    .filter((group) => group.templates.length > 0);
}

/** Converts `miles` and rounds to the nearest thousand: 5,000 mi is 8,000 km. */
function toRoundedDistance(miles: number, unit: DistanceUnit): number {
  if (unit === 'mi') return miles;
  return Math.round((miles * KILOMETERS_PER_MILE) / DISTANCE_STEP) * DISTANCE_STEP;
}

export function getTemplateIntervals(
  { miles, months, hours }: ServiceTemplate,
  unit: DistanceUnit,
): ServiceIntervals {
  return {
    intervalDistance: miles === undefined ? null : toRoundedDistance(miles, unit),
    intervalMonths: months ?? null,
    intervalGenHours: hours ?? null,
  };
}

/** `Every 5,000 mi or 6 months`, `Every month`, `Every 10 years` */
export function describeTemplate(template: ServiceTemplate, unit: DistanceUnit, locale: string) {
  const { intervalDistance, intervalMonths, intervalGenHours } = getTemplateIntervals(
    template,
    unit,
  );
  const parts = [
    intervalDistance && formatReading(intervalDistance, 'odometer', unit, locale),
    intervalGenHours && formatReading(intervalGenHours, 'genHours', unit, locale),
    intervalMonths && formatMonthInterval(intervalMonths),
  ];
  return `Every ${parts.filter(Boolean).join(' or ')}`;
}
