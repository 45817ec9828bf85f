import { screen } from '@testing-library/react-native';
import { getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceLock } from '@/services/native/device-lock';
import { changeAppState } from '@test/app-state';
import { buildPhotoBytes } from '@test/fakes/fake-images';
import { addWalletItem } from '@test/personal-records';
import { renderApp } from '@test/render-app';
import { openTestLogbook, writeAttachmentDraft, type TestContext } from '@test/test-logbook';
import { flushUpdates, pressButton, pressControl, typeInto } from '@test/user-actions';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: async () => ({ success: false, error: 'not_enrolled' }),
}));

const NUMBER = '7000 1234 5678 7765';
/** The hidden digits of the number, the PIN in the notes and the path of the photo. */
const SECRETS = /7000 1234|PIN 2468|attachments\//;

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

const openRoute = (url: string) => renderApp({ services: context.services, url });

async function openCard(subpath = '') {
  const photos = [await writeAttachmentDraft(context, { side: 'front', fileName: 'Front.jpg' })];
  const id = await addWalletItem(context, { notes: 'PIN 2468', photos });
  return openRoute(`/wallet/${id}${subpath}`);
}

/** Includes hidden elements, accessibility labels, input values and image sources. */
function isAnySecretRendered(): boolean {
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return hostElements.some(({ props, children }) => {
    const texts = children.filter((child) => typeof child === 'string');
    const labels = [props['aria-label'], props.accessibilityLabel];
    return SECRETS.test(JSON.stringify([texts, labels, props.value, props.source]));
  });
}

/** Returns a promise, and the function that resolves it, for a system dialog that stays open. */
function createPendingResult<Result>() {
  let resolve: (result: Result) => void = () => undefined;
  const promise = new Promise<Result>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

describe('the wallet', () => {
  it('adds a membership and lists it masked', async () => {
    context.services.device.datePickerResults = ['2027-02-02'];
    await openRoute('/wallet');
    await pressButton('Add to wallet');
    await typeInto('Name', 'Trail Ridge');
    await typeInto('Member number', 'TR-2204-4821');
    await pressButton(/^Expires/);
    await pressButton('Save');

    const name = 'Trail Ridge, Number ending in 4821, Expires Feb 2, 2027, 23 days left';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('calls an emergency contact in one tap, without an unlock', async () => {
    await addWalletItem(context, { kind: 'emergency', title: 'Towing', phone: '(800) 555-0142' });
    await openRoute('/wallet');
    await pressButton('Call Towing');

    expect(context.services.device).toMatchObject({
      openedUrls: ['tel:8005550142'],
      unlockPrompts: [],
    });
  });

  it('reveals a membership number without an unlock', async () => {
    context.services.device.isUnlockAccepted = false;
    await openRoute(`/wallet/${await addWalletItem(context, { kind: 'membership' })}`);
    await pressButton('Show number');

    expect(screen.getByText(NUMBER)).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    await addWalletItem(context);
    await openRoute('/wallet');
    await pressButton(/^Fuel card/);
    await pressButton('Edit');
    await pressButton('Delete from wallet');
    await pressButton('Delete');

    expect(screen.getByText('Your wallet is empty')).toBeOnTheScreen();
  });
});

describe('the Card lock', () => {
  it('renders no secret after a refused unlock', async () => {
    context.services.device.isUnlockAccepted = false;
    await openCard();
    await pressButton('Show details');

    expect(isAnySecretRendered()).toBe(false);
  });

  it('renders no secret and no form for a link to the form', async () => {
    await openCard('/edit');

    expect(isAnySecretRendered()).toBe(false);
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  it('covers the detail screen and the form with one unlock', async () => {
    await openCard();
    await pressButton('Show details');
    await pressButton('Edit');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(NUMBER);
    expect(context.services.device.unlockPrompts).toEqual(['Unlock Fuel card']);
  });

  it('opens on a phone without a screen lock', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
    context.services.deviceLock = deviceLock;
    await openCard();
    await pressButton('Show details');

    expect(screen.getByText(NUMBER)).toBeOnTheScreen();
  });

  it('conceals everything, with an open photo, in the app switcher', async () => {
    await openCard();
    await pressButton('Show details');
    await pressButton('View front photo');
    expect(isAnySecretRendered()).toBe(true);
    await changeAppState('inactive');

    expect(isAnySecretRendered()).toBe(false);
  });

  it('stays concealed after a return to the foreground', async () => {
    await openCard();
    await pressButton('Show details');
    await changeAppState('background', 'active');

    expect(isAnySecretRendered()).toBe(false);
  });

  it('keeps an unlock whose own prompt took the foreground', async () => {
    const prompt = createPendingResult<boolean>();
    context.services.deviceLock.requestUnlock = () => prompt.promise;
    await openCard();
    await pressButton('Show details');
    await changeAppState('inactive');
    prompt.resolve(true);
    await flushUpdates();
    await changeAppState('active');

    expect(screen.getByText(NUMBER)).toBeOnTheScreen();
  });

  it('locks the form again although another kind was chosen', async () => {
    await openCard('/edit');
    await pressButton('Unlock');
    await pressControl('radio', 'Membership');
    await changeAppState('background', 'active');

    expect(isAnySecretRendered()).toBe(false);
  });

  it('keeps typed text while the form is locked', async () => {
    await openCard('/edit');
    await pressButton('Unlock');
    await typeInto('Notes', 'PIN 1357');
    await changeAppState('background', 'active');
    await pressButton('Unlock');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('PIN 1357');
  });

  async function pickBackPhoto(minutesInPicker: number) {
    const { device, pickers } = context.services;
    const picker = createPendingResult<Awaited<ReturnType<typeof pickers.pickPhotos>>>();
    pickers.pickPhotos = () => picker.promise;
    await openCard('/edit');
    await pressButton('Unlock');
    await pressButton('Add back photo');
    await pressButton('Choose a photo');
    await changeAppState('background');
    device.now = new Date(device.now.getTime() + minutesInPicker * 60_000);
    picker.resolve([{ uri: device.writeTemporaryFile(buildPhotoBytes()), name: null, mime: null }]);
    await changeAppState('active');
  }

  it('stays unlocked through the photo picker', async () => {
    await pickBackPhoto(1);

    expect(screen.getByRole('button', { name: 'Change back photo' })).toBeOnTheScreen();
  });

  it('locks when the phone was left in the photo picker', async () => {
    await pickBackPhoto(3);

    expect(screen.getByText('This card is locked')).toBeOnTheScreen();
  });
});

describe('screen protection', () => {
  it('is on while a Card is open', async () => {
    await openCard();

    expect(context.services.device.screenProtectionKeys.size).toBe(1);
  });

  it('ends when the Card is closed', async () => {
    await openCard();

    await pressButton('Back');

    expect(context.services.device.screenProtectionKeys.size).toBe(0);
  });
});
