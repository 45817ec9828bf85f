import type { DistanceUnit } from '../units';

export interface Settings {
  /** The currency of new entries. */
  currency: string;
  /** The distance unit of new coaches. */
  defaultUnit: DistanceUnit;
  notificationsEnabled: boolean;
}
