import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const FUTURE_DATE = new Date(2100, 0, 1, 9);
const target = { kind: 'serviceItem', id: 'item-1' } as const;
const details = { body: 'Due today', target };

const buildResponse = (data: unknown) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.scheduleNotificationAsync.mockResolvedValue('notification-1');
});

describe('permission', () => {
  it.each([
    ['granted', GRANTED],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', BLOCKED],
  ])('reports %s', async (expectedStatus, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotifier().getPermission()).toBe(expectedStatus);
  });

  it('creates the channel before the prompt, on Android only', async () => {
    const calls: string[] = [];
    library.setNotificationChannelAsync.mockImplementation((id) => calls.push(id));
    library.requestPermissionsAsync.mockImplementation(() => {
      calls.push('prompt');
      return GRANTED;
    });
    await createNotifier().requestPermission();
    expect(calls).toEqual(Platform.select({ android: ['reminders', 'prompt'], ios: ['prompt'] }));
  });
});

describe('scheduling', () => {
  it('schedules an absolute date on the channel', async () => {
    await createNotifier().schedule('item-1', FUTURE_DATE, 'Oil', details);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Oil', body: 'Due today', data: target, sound: true },
      trigger: { type: 'date', date: FUTURE_DATE, channelId: 'reminders' },
    });
  });

  it("returns the library's id", async () => {
    expect(await createNotifier().schedule('item-1', FUTURE_DATE, 'Oil', details)).toBe(
      'notification-1',
    );
  });

  it('returns no id without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await createNotifier().schedule('item-1', FUTURE_DATE, 'Oil', details)).toBeNull();
  });

  it('returns no id for a past date', async () => {
    expect(
      await createNotifier().schedule('item-1', new Date(2020, 0, 1), 'Oil', details),
    ).toBeNull();
  });

  it('notifies immediately with a trigger that has only the channel', async () => {
    await createNotifier().notifyNow('Oil', 'Overdue', target);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: { channelId: 'reminders' } }),
    );
  });

  it('cancels each id', async () => {
    await createNotifier().cancel(['a', 'b']);
    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });

  it('lists the scheduled ids', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);
    expect(await createNotifier().listScheduledIds()).toEqual(['a']);
  });

  it('shows a banner with sound in the foreground', async () => {
    createNotifier();
    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('taps', () => {
  function emitTap(data: unknown) {
    const [onResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    onResponse(buildResponse(data));
  }

  it('delivers the tap that launched the app once', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const notifier = createNotifier();
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    notifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('delivers a tap while the app runs', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    emitTap({ kind: 'serviceList', coachId: 'coach-1' });
    expect(listener).toHaveBeenCalledWith({ kind: 'serviceList', coachId: 'coach-1' });
  });

  it.each([null, {}, { kind: 'serviceItem' }, { kind: 'other', id: 'a' }])(
    'ignores data=%j',
    (data) => {
      const listener = jest.fn();
      createNotifier().subscribeToTaps(listener);
      emitTap(data);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('removes the subscription', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createNotifier().subscribeToTaps(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });
});
