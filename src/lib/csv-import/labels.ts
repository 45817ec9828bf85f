import type { ImportField, ImportFormat } from './types';

/** The owner's name for each field, in the order that column matching offers them. */
export const FIELD_LABELS: Record<ImportField, string> = {
  date: 'Date',
  cost: 'Cost',
  odometer: 'Odometer',
  type: 'Entry type',
  category: 'Category',
  title: 'Title',
  place: 'Vendor or place',
  location: 'Location',
  notes: 'Notes',
  fuelVolume: 'Fuel volume',
  fuelUnitPrice: 'Price per gallon or liter',
  fuelKind: 'Fuel kind',
  isFullFill: 'Filled the tank',
  isPartialFill: 'Partial fill',
  hasMissedFill: 'Missed a fill',
  genHours: 'Generator hours',
  serviceItems: 'Service items',
  nights: 'Nights',
  rating: 'Rating',
  currency: 'Currency',
  distanceUnit: 'Distance unit',
  volumeUnit: 'Volume unit',
  vehicle: 'Vehicle',
};

export const FORMAT_LABELS: Record<ImportFormat, string> = {
  coachmile: 'Coachmile export',
  'coachmile-detailed': 'Coachmile export with details',
  'fuelly-fuel': 'Fuelly fuel-ups',
  'fuelly-service': 'Fuelly services',
  fuelio: 'Fuelio backup',
  drivvo: 'Drivvo export',
  'lubelogger-fuel': 'LubeLogger fuel records',
  'lubelogger-service': 'LubeLogger service records',
  spreadsheet: 'Your spreadsheet',
};
