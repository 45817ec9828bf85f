/** A small logbook that uses every table, entry type and kind of reading. */
import { deleteServiceItem } from '@/db/repos/service/service-items';
import type { OperationContext } from '@/operations/context';
import { replaceMeter } from '@/operations/readings/replace-meter';
import { updateReading } from '@/operations/readings/update-reading';

import { buildCompletion, buildEntry, buildFuelEntry } from '../../builders';
import { addContact, addWalletItem } from '../../personal-records';
import { addCoach, addEntry, addServiceItem, writeAttachmentDraft } from '../../test-logbook';
import { attachTo, writePhoto } from '../logbook-fixture';

export const RELEASE_PASSWORD = 'cañón correct horse';

async function addServiceHistory(context: OperationContext, coachId: string) {
  const oilId = await addServiceItem(context, coachId, { intervalMonths: 12, notes: '15W-40' });
  const deletedId = await addServiceItem(context, coachId, { name: 'Air filter' });
  await addServiceItem(context, coachId, {
    name: 'Generator oil',
    intervalDistance: null,
    intervalGenHours: 150,
    lastDoneGenHours: 1_200,
  });
  const completion = buildCompletion(oilId, {
    date: '2026-06-10',
    title: 'Summer service',
    odometer: 15_200.5,
    genHours: 1_210.4,
    costMinor: 58_999,
    vendor: 'Mesa RV',
    notes: 'Line one, "quoted"\nLínea dos 🚐',
  });
  completion.completedItems.push({ serviceItemId: deletedId, name: 'Air filter' });
  await addEntry(context, coachId, completion, [await writePhoto(context, 'inverter')]);
  await deleteServiceItem(context.db, deletedId);
}

async function addTravelEntries(context: OperationContext, coachId: string) {
  const entries = [
    buildFuelEntry({ date: '2026-07-01', odometer: 15_600, hasMissedFill: true }),
    buildFuelEntry({ date: '2026-07-05', fuelVolumeUnit: 'L', isPartialFill: true }),
    buildFuelEntry({ date: '2026-07-09', odometer: 160_000, placeName: 'Desert Plaza' }),
    buildEntry('campground', { placeName: 'Saguaro Flats', nights: 3, rating: 5 }),
    buildEntry('restaurant', { placeName: 'Casa Lucía', locationText: 'Tucson, AZ' }),
    buildEntry('expense', { category: 'Tolls', costMinor: 5_000, currency: 'JPY' }),
  ];
  for (const fields of entries) await addEntry(context, coachId, fields);
}

async function addPersonalRecords(context: OperationContext) {
  const photos = [await writeAttachmentDraft(context, { side: 'front', ocrText: null })];
  await addWalletItem(context, { notes: 'PIN 2468', photos });
  await addWalletItem(context, { kind: 'membership', title: 'Trail Ridge', expires: '2027-02-02' });
  await addWalletItem(context, { kind: 'emergency', title: 'Towing', phone: '1-800-555-HELP' });
  await addContact(context, {
    name: 'Hélène Côté',
    company: 'Camping du Lac',
    phone: '(418) 555-0133 ext. 2',
    email: 'helene@lac.example',
    website: 'lac.example',
    metPlace: 'Quartzsite',
    metDate: '2026-01-20',
    photos: [await writePhoto(context, 'card')],
  });
}

/** Resolves to the id of the motorhome, Juniper. */
export async function addReleaseRecords(context: OperationContext): Promise<string> {
  const coachId = await addCoach(context, {
    make: 'Tiffin',
    model: 'Allegro Red',
    year: 2021,
    vin: '4UZACGFE0MC000000',
    genHours: 1_240,
  });
  await addServiceHistory(context, coachId);
  await addTravelEntries(context, coachId);
  await updateReading(context, { coachId, meter: 'odometer', value: 16_000 });
  await replaceMeter(context, {
    coachId,
    meter: 'genHours',
    date: '2027-01-10',
    oldMeterValue: 1_240,
    newMeterValue: 0,
    value: 0,
  });
  const manual = await writeAttachmentDraft(context, {
    bytes: new TextEncoder().encode('%PDF-1.7'),
    mime: 'application/pdf',
    fileName: 'Manual.pdf',
    ocrText: null,
  });
  await attachTo(context, { parentType: 'coach', parentId: coachId }, manual);

  const trailer = { name: 'Pebble', unit: 'km', isTowable: true, hasGenerator: false } as const;
  const trailerId = await addCoach(context, { ...trailer, genHours: null });
  await addEntry(context, trailerId, buildFuelEntry({ odometer: 88_000, fuelKind: 'gas' }));
  await addPersonalRecords(context);
  return coachId;
}
