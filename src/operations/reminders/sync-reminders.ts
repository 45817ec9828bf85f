import { listCoaches } from '@/db/repos/coaches';
import { setNotifiedStatus } from '@/db/repos/service/service-items';
import { getSettings } from '@/db/repos/settings';
import { listExpiringWalletItems } from '@/db/repos/wallet-items';
import { planExpiryReminders } from '@/lib/reminders/expiry-reminders';
import {
  getReminderInstant,
  selectUpcomingReminders,
  type Reminder,
} from '@/lib/reminders/reminder';
import { planServiceReminders, planWorseningNotification } from '@/lib/reminders/service-reminders';
import type { ServiceSchedule } from '@/lib/service/schedule';

import { getToday, runBestEffort, type OperationContext } from '../context';
import { loadServiceSchedule } from '../service/load-service-schedule';

/** Loads every coach's schedule and stores its statuses, so that each worsening is seen only once. */
function recordStatuses(context: OperationContext): Promise<ServiceSchedule[]> {
  return context.db.runTransaction(async (tx) => {
    const schedules: ServiceSchedule[] = [];
    for (const coach of await listCoaches(tx)) {
      schedules.push(await loadServiceSchedule(tx, coach, getToday(context)));
    }
    for (const { item, status } of schedules.flatMap(({ items }) => items)) {
      if (status !== item.notifiedStatus) await setNotifiedStatus(tx, item.id, status);
    }
    return schedules;
  });
}

async function notifyWorsenings(context: OperationContext, schedules: ServiceSchedule[]) {
  const { notifier, region } = context.services;
  for (const schedule of schedules) {
    const content = planWorseningNotification(schedule, region.locale);
    if (!content) continue;
    await runBestEffort(context, `notify for coach id=${schedule.coach.id}`, () =>
      notifier.notifyNow(content.title, content.body, content.target),
    );
  }
}

/** Replaces the scheduled notifications, unless this launch has already scheduled the same ones. */
async function replaceSchedule(
  { services, reminderSync }: OperationContext,
  reminders: Reminder[],
) {
  const { notifier, clock, logger } = services;
  const plan = selectUpcomingReminders(reminders, clock.getNow()).map((reminder) => ({
    reminder,
    // Part of the comparison, because a change of time zone moves it.
    timestamp: getReminderInstant(reminder).getTime(),
  }));
  const planJson = JSON.stringify(plan);
  if (planJson === reminderSync.scheduledPlanJson) return;

  reminderSync.scheduledPlanJson = null;
  await notifier.cancel(await notifier.listScheduledIds());
  let isComplete = true;
  for (const { reminder, timestamp } of plan) {
    const { itemId, title, body, target } = reminder;
    try {
      await notifier.schedule(itemId, new Date(timestamp), title, { body, target });
    } catch (error) {
      isComplete = false;
      logger.logError(`Failed to schedule a reminder for item id=${itemId}`, error);
    }
  }
  if (isComplete) reminderSync.scheduledPlanJson = planJson;
}

async function rebuildReminders(context: OperationContext) {
  const schedules = await recordStatuses(context);
  const { notificationsEnabled } = await getSettings(context.db);
  if (!notificationsEnabled || (await context.services.notifier.getPermission()) !== 'granted') {
    await replaceSchedule(context, []);
    return;
  }
  await notifyWorsenings(context, schedules);
  const walletItems = await listExpiringWalletItems(context.db, getToday(context));
  await replaceSchedule(context, [
    ...schedules.flatMap(planServiceReminders),
    ...walletItems.flatMap(planExpiryReminders),
  ]);
}

/** Runs on launch, on foreground and after every write. It logs failures and never rejects. */
export function syncReminders(context: OperationContext): Promise<void> {
  return context.reminderSync.enqueue(() =>
    runBestEffort(context, 'sync reminders', () => rebuildReminders(context)),
  );
}
