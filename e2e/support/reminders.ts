import type { PreviewApp } from './preview-app';

export async function listReminderTitles(app: PreviewApp): Promise<string[]> {
  const { scheduledNotifications } = await app.getDeviceState();
  return scheduledNotifications.map(({ title }) => title);
}
