import type { CalendarDate } from './calendar-date';

/**
 * Returns the date of `instant` in the phone's current time zone. Hermes caches the zone behind
 * `getDate` and its siblings, which then miss a change while the app runs. `Intl` asks the system.
 */
export function toSystemDate(instant: Date): CalendarDate {
  const [month = '', day = '', year = ''] = instant.toLocaleDateString('en-US').split('/');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
