import { roundToDecimals } from '@/lib/decimal';
import { calculateFuelCostMinor } from '@/lib/fuel-cost';

import { createSeededRandom, type SeededRandom } from '../seeded-random';
import { getSampleReadings, MILES_PER_DAY, type SampleCoach } from './sample-coach';

const TRAVEL_DAY_COUNT = 390;
const DAYS_PER_LEG = 13;

const STOPS = [
  {
    campground: 'Saguaro Flats',
    restaurant: 'Casa Lucía',
    location: 'Tucson, AZ',
    station: 'Desert Travel Plaza',
  },
  {
    campground: 'Mesquite Wells',
    restaurant: 'Hatch Chile Kitchen',
    location: 'Las Cruces, NM',
    station: 'Rio Grande Truck Stop',
  },
  {
    campground: 'Juniper Springs',
    restaurant: 'Red Rock Diner',
    location: 'Moab, UT',
    station: 'Canyon Fuel',
    notes: 'No hookups, ran the inverter all week.',
  },
  {
    campground: 'Aspen Meadow',
    restaurant: 'The Miner’s Table',
    location: 'Durango, CO',
    station: 'Summit Travel Center',
    notes: 'Site 14 is level and has the view.',
  },
  {
    campground: 'Snake River Bend',
    restaurant: 'Huckleberry Café',
    location: 'Idaho Falls, ID',
    station: 'Basin Fuel Stop',
  },
  {
    campground: 'Driftwood Dunes',
    restaurant: 'Harbor Chowder House',
    location: 'Florence, OR',
    station: 'Coast Highway Fuel',
  },
];

const EXPENSES = [
  { category: 'Tolls', costMinor: 1_450 },
  { category: 'Insurance', costMinor: 35_200, vendor: 'Open Road Mutual' },
  { category: 'Supplies', costMinor: 6_418, vendor: 'Harbor Hardware' },
];

async function addLeg({ addEntry }: SampleCoach, random: SeededRandom, legIndex: number) {
  const daysAgo = legIndex * DAYS_PER_LEG + 2;
  const stop = STOPS[legIndex % STOPS.length] ?? random.pickOne(STOPS);
  const milesPerGallon = random.getInteger(78, 91) / 10;
  const purchase = {
    fuelVolume: roundToDecimals((DAYS_PER_LEG * MILES_PER_DAY) / milesPerGallon, 3),
    fuelUnitPriceMilli: random.getInteger(355, 419) * 10 + 9,
    currency: 'USD',
  };
  const nights = random.getInteger(3, 10);
  const visit = () => ({ locationText: stop.location, rating: random.getInteger(3, 5) });

  await addEntry('expense', daysAgo + 6, EXPENSES[legIndex % EXPENSES.length] ?? {});
  await addEntry('restaurant', daysAgo + 3, {
    ...visit(),
    placeName: stop.restaurant,
    costMinor: random.getInteger(280, 890) * 10,
  });
  await addEntry('campground', daysAgo + 3, {
    ...visit(),
    placeName: stop.campground,
    notes: stop.notes ?? '',
    nights,
    costMinor: nights * random.getInteger(30, 55) * 100,
  });
  if (legIndex % 5 === 0) {
    await addEntry('fuel', daysAgo + 6, {
      fuelKind: 'propane',
      fuelVolume: 11.2,
      fuelVolumeUnit: 'gal',
      category: 'Propane',
      costMinor: 3_980,
    });
  }
  await addEntry('fuel', daysAgo, {
    ...purchase,
    costMinor: calculateFuelCostMinor(purchase),
    fuelKind: 'diesel',
    fuelVolumeUnit: 'gal',
    odometer: getSampleReadings(daysAgo).odometer,
    placeName: stop.station,
  });
}

/** Adds thirteen months of fuel stops, stays, meals and expenses. */
export async function addSampleTravel(coach: SampleCoach) {
  const random = createSeededRandom(2021);
  for (let legIndex = TRAVEL_DAY_COUNT / DAYS_PER_LEG; legIndex >= 0; legIndex--) {
    await addLeg(coach, random, legIndex);
  }
}
