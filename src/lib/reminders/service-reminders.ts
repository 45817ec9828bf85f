import { addDays, type CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../format/date-format';
import type { Coach } from '../records/coach';
import type { ServiceItem } from '../records/service-item';
import type { ScheduledItem, ServiceSchedule } from '../service/schedule';
import { formatRemaining } from '../service/trigger-text';
import { isStatusWorse } from '../service-status';
import type { NotificationContent, Reminder } from './reminder';

interface ItemAlert {
  item: ServiceItem;
  /** Completes the title: `is overdue`. */
  predicate: string;
  detail: string;
}

type ItemAlerts = [ItemAlert, ...ItemAlert[]];

/** Several alerts at once become one notification that opens the list. */
function combineAlerts(coach: Coach, alerts: ItemAlerts): NotificationContent {
  if (alerts.length === 1) {
    const [{ item, predicate, detail }] = alerts;
    return {
      title: `${item.name} ${predicate}`,
      body: `${coach.name} · ${detail}`,
      target: { kind: 'serviceItem', id: item.id },
    };
  }
  return {
    title: `${alerts.length} service items need attention`,
    body: `${coach.name} · ${alerts.map(({ item }) => item.name).join(', ')}`,
    target: { kind: 'serviceList', coachId: coach.id },
  };
}

/** An item that distance or hours have made overdue is never announced as only due soon. */
function createDateAlert(
  { item, triggers }: ScheduledItem,
  dueDate: CalendarDate,
  predicate: string,
): ItemAlert {
  const overdueMeter = triggers.find(
    ({ kind, status }) => kind !== 'months' && status === 'overdue',
  );
  if (!overdueMeter) return { item, predicate, detail: `Due ${formatDate(dueDate)}` };
  const detail = overdueMeter.kind === 'odometer' ? 'By distance' : 'By generator hours';
  return { item, predicate: 'is still overdue', detail };
}

/** Returns a reminder for each item's due date, and for the day that it becomes Due Soon. */
export function planServiceReminders({ coach, items }: ServiceSchedule): Reminder[] {
  const alertsByDate = new Map<CalendarDate, ItemAlerts>();
  const addAlert = (date: CalendarDate, alert: ItemAlert) => {
    const alerts = alertsByDate.get(date);
    if (alerts) alerts.push(alert);
    else alertsByDate.set(date, [alert]);
  };

  for (const scheduled of items) {
    const { item, nextDate } = scheduled;
    if (nextDate === null) continue;
    addAlert(nextDate, createDateAlert(scheduled, nextDate, 'is due today'));
    if (item.soonDays > 0) {
      addAlert(
        addDays(nextDate, -item.soonDays),
        createDateAlert(scheduled, nextDate, 'is due soon'),
      );
    }
  }
  return [...alertsByDate].map(([date, alerts]) => ({
    ...combineAlerts(coach, alerts),
    itemId: alerts[0].item.id,
    date,
  }));
}

/** A status that the date trigger also has was announced by that date's reminder. */
function hasWorsenedByUsage({ item, status, triggers }: ScheduledItem): boolean {
  const isReachedByDate = triggers.some(
    (trigger) => trigger.kind === 'months' && trigger.status === status,
  );
  return (
    item.notifiedStatus !== null && isStatusWorse(status, item.notifiedStatus) && !isReachedByDate
  );
}

/** Returns the notification for items that distance or hours worsened since the last sync, or null. */
export function planWorseningNotification({ coach, items }: ServiceSchedule, locale: string) {
  const [firstAlert, ...otherAlerts] = items
    .filter(hasWorsenedByUsage)
    .map(({ item, status, leadingTrigger }): ItemAlert => ({
      item,
      predicate: status === 'overdue' ? 'is overdue' : 'is due soon',
      detail: formatRemaining(leadingTrigger, coach.unit, locale),
    }));
  return firstAlert ? combineAlerts(coach, [firstAlert, ...otherAlerts]) : null;
}
