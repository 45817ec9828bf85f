import { act, screen } from '@testing-library/react-native';

import { listCoachAttachments } from '@/db/repos/attachments/attachments';
import { listLogEntries } from '@/db/repos/entries/log-entries';
import { addCoachDocument } from '@/operations/attachments/coach-documents';
import { useSelectedCoachStore } from '@/stores/selected-coach';
import { createPickedFile, createPickedPdf, createPickedPhoto } from '@test/picked-files';
import { renderApp } from '@test/render-app';
import {
  addCoach,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';
import { flushUpdates, pressButton, pressControl, typeInto } from '@test/user-actions';

const PUMP_RECEIPT =
  'CANYON FUEL\n01/08/2027\nDIESEL\nGALLONS 40.000\nPRICE/GAL $4.250\nTOTAL $170.00';

let context: TestContext;
let services: TestContext['services'];
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  services = context.services;
  coachId = await addCoach(context);
});

const openForm = () => renderApp({ services, url: '/entries/new?type=expense' });

async function attachPhotos(...texts: string[]) {
  services.device.photoPickerResults.push(
    texts.map((text, index) => createPickedPhoto(services, `Photo ${index + 1}.jpg`, text)),
  );
  await pressButton('Photos');
}

async function listSavedNames() {
  return (await listCoachAttachments(context.db, coachId)).map(({ fileName }) => fileName);
}

describe('in a form', () => {
  it('saves several photos with a new entry', async () => {
    await openForm();
    await attachPhotos('', '');
    await pressButton('Save');
    expect(await listSavedNames()).toEqual(['Photo 1.jpg', 'Photo 2.jpg']);
  });

  it('leaves no file when the form is discarded', async () => {
    await openForm();
    await attachPhotos('');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await services.files.list('attachments')).toEqual([]);
  });

  it('keeps the file of an entry that was saved before the form was closed', async () => {
    await openForm();
    await attachPhotos('');
    await pressButton('Save and add another');
    await pressButton('Close');
    expect(await services.files.list('attachments')).toHaveLength(1);
  });

  it('gives each entry of "Save and add another" its own photos', async () => {
    await openForm();
    await attachPhotos('', '');
    await pressButton('Save and add another');
    await attachPhotos('');
    await pressButton('Save');
    expect(await listLogEntries(context.db, { coachId })).toMatchObject([
      { attachmentCount: 2 },
      { attachmentCount: 1 },
    ]);
  });

  it('names a refused file and attaches the others', async () => {
    services.device.filePickerResults.push([
      createPickedFile(services, 'notes.txt', 'Hello'),
      createPickedPdf(services, 'invoice.pdf'),
    ]);
    await openForm();
    await pressButton('File');
    expect(
      screen.getByText("notes.txt: This file can't be read. Attach a photo or a PDF."),
    ).toBeOnTheScreen();
    expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
  });

  it('saves the entry when recognition fails', async () => {
    services.textRecognizer.recognizeText = () => Promise.reject(new Error('Model unavailable'));
    await openForm();
    await attachPhotos('');
    await pressButton('Save');
    expect(await listSavedNames()).toEqual(['Photo 1.jpg']);
  });

  it('removes the photo that the viewer shows', async () => {
    await openForm();
    await attachPhotos('', '');
    await pressButton('View Photo 1.jpg');
    await pressButton('Next photo');
    await pressButton('Remove');
    await pressButton('Remove');
    await pressButton('Save');
    expect(await listSavedNames()).toEqual(['Photo 1.jpg']);
  });
});

describe('camera and permissions', () => {
  it('turns the torch on', async () => {
    await openForm();
    await pressButton('Camera');
    await pressControl('switch', 'Torch');
    expect(services.camera.isTorchOn).toBe(true);
  });

  it('leaves no file of a retaken photo', async () => {
    services.camera.photoUris.push(createPickedPhoto(services, null).uri);
    await openForm();
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Retake');
    expect(await services.files.list('cache')).toEqual([]);
  });

  it('explains the camera before the first system prompt', async () => {
    services.camera.permission = 'undetermined';
    await openForm();
    await pressButton('Camera');
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('links to the settings when the camera is blocked', async () => {
    services.camera.permission = 'blocked';
    await openForm();
    await pressButton('Camera');
    await pressButton('Open settings');
    expect(services.device.openedUrls).toEqual(['app-settings:']);
  });

  it('offers the file picker when the photo library is denied', async () => {
    services.device.photoPickerResults.push('denied');
    services.device.filePickerResults.push([createPickedPdf(services, 'invoice.pdf')]);
    await openForm();
    await pressButton('Photos');
    await pressButton('Choose a file');
    expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
  });
});

describe('receipt proposals', () => {
  it('fills a fuel stop from a scanned pump receipt with one tap', async () => {
    services.camera.photoUris.push(createPickedPhoto(services, null, PUMP_RECEIPT).uri);
    await renderApp({ services, url: '/log' });
    await pressButton('Add entry');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');
    await pressButton('Use photo');

    await pressButton('Use these values');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /^Canyon Fuel, .*Jan 8, 40 gal, \$170\.00/ }),
    ).toBeOnTheScreen();
  });

  it('proposes nothing for a photo without receipt values', async () => {
    await openForm();
    await attachPhotos('Scenic overlook');
    expect(screen.queryByText('Found on your receipt')).toBeNull();
  });
});

describe('coach documents', () => {
  async function openWithManual() {
    const manual = await writeAttachmentDraft(context, {
      mime: 'application/pdf',
      fileName: 'Manual.pdf',
    });
    await addCoachDocument(context, coachId, manual);
    await renderApp({ services, url: '/documents' });
  }

  it('saves a picked file at once', async () => {
    services.device.filePickerResults.push([createPickedPdf(services, 'Warranty.pdf')]);
    await renderApp({ services, url: '/documents' });
    await pressButton('Add a document');
    await pressButton('File');
    expect(await listSavedNames()).toEqual(['Warranty.pdf']);
  });

  it('keeps its coach when another one is selected meanwhile', async () => {
    const otherCoachId = await addCoach(context, { name: 'Willow' });
    await openWithManual();
    act(() => useSelectedCoachStore.setState({ selectedCoachId: otherCoachId }));
    await flushUpdates();
    expect(screen.getByText('Juniper · 1 file')).toBeOnTheScreen();
  });

  it('opens a PDF in the system viewer under its own name', async () => {
    await openWithManual();
    await pressButton(/^Manual\.pdf/);
    expect(services.device.viewedFiles).toEqual([
      { path: expect.stringMatching(/\/Manual\.pdf$/), mime: 'application/pdf' },
    ]);
  });

  it('renames a document and keeps its extension', async () => {
    await openWithManual();
    await pressButton('Options for Manual.pdf');
    await pressButton('Rename');
    await typeInto('File name', 'Chassis manual');
    await pressButton('Save name');
    expect(screen.getByText('Chassis manual.pdf')).toBeOnTheScreen();
  });

  it('removes a document after confirmation', async () => {
    await openWithManual();
    await pressButton('Options for Manual.pdf');
    await pressButton('Remove');
    await pressButton('Remove');
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });
});
