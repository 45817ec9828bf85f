import { CANADA, type ReceiptSample } from './receipt-sample';

export const PUMP_RECEIPTS: ReceiptSample[] = [
  {
    name: 'pump, labelled rows',
    expected: {
      date: '2027-01-08',
      costMinor: 23713,
      vendor: 'Desert Travel Plaza',
      fuelVolume: 62.418,
      fuelUnitPriceMilli: 3799,
    },
    text: `WELCOME TO
DESERT TRAVEL PLAZA
4410 E Frontage Rd
Tucson, AZ 85756
DATE 01/08/27  14:32
PUMP# 07
PRODUCT: DIESEL
GALLONS:  62.418
PRICE/G:  $3.799
FUEL SALE  $237.13
CREDIT  $237.13
VISA ************4821
THANK YOU`,
  },
  {
    name: 'pump, volume at a price',
    expected: {
      date: '2026-11-21',
      costMinor: 4709,
      vendor: 'Canyon Fuel',
      fuelVolume: 15,
      fuelUnitPriceMilli: 3139,
    },
    text: `Canyon Fuel #212
88 N Main St
Moab UT 84532
11/21/2026 9:05:11 AM
Pump 3 Unleaded
15.000G @ $3.139/G  47.09
TOTAL  $47.09
Debit  $47.09
Approval 004417`,
  },
  {
    name: 'pump, each value on its own line',
    expected: {
      date: '2026-10-03',
      costMinor: 17000,
      vendor: 'Rio Grande Truck Stop',
      fuelVolume: 40,
      fuelUnitPriceMilli: 4250,
    },
    text: `RIO GRANDE TRUCK STOP
LAS CRUCES, NM 88005
10/03/26
PUMP
12
DIESEL #2
GALLONS
40.000
PRICE/GAL
$4.250
TOTAL
$170.00
MASTERCARD
$170.00`,
  },
  {
    name: 'pump, labels before all values',
    expected: {
      date: '2026-09-14',
      costMinor: 25986,
      vendor: 'Summit Travel Center',
      fuelVolume: 75.125,
      fuelUnitPriceMilli: 3459,
    },
    text: `SUMMIT TRAVEL CENTER
1200 Hwy 160
Durango, CO 81301
9/14/26 17:48
DIESEL
Gallons
Price/Gal
Fuel Total
75.125
$3.459
$259.86
Thank you, drive safe`,
  },
  {
    name: 'truck lane with exhaust fluid',
    expected: {
      date: '2026-08-02',
      costMinor: 32817,
      vendor: 'Basin Fuel Stop',
      fuelVolume: 81.204,
      fuelUnitPriceMilli: 3749,
    },
    text: `BASIN FUEL STOP
Idaho Falls, ID 83402
08/02/2026
Qty Name  Price  Total
1 Truck Diesel  304.43
Pump: 21
Gallons: 81.204
Price / Gal: 3.749
1 DEF Fuel Item  23.74
Gallons: 5.522
Price / Gal: 4.299
Subtotal  328.17
Sales Tax  0.00
Total  328.17`,
  },
  {
    name: 'pump with a loyalty saving',
    expected: {
      date: '2026-12-19',
      costMinor: 15293,
      vendor: 'Coast Highway Fuel',
      fuelVolume: 44.212,
      fuelUnitPriceMilli: 3459,
    },
    text: `Coast Highway Fuel
Florence, OR 97439
12-19-2026 11:02
REGULAR  44.212 GAL
PRICE/GAL  $3.459
FUEL TOTAL  $152.93
TOTAL = $152.93
YOU SAVED $0.10/GAL
TOTAL SAVINGS  $4.42
Points expire 03/31/27`,
  },
  {
    name: 'propane refill',
    expected: {
      date: '2027-01-02',
      costMinor: 4283,
      vendor: 'Mesa Propane',
      fuelVolume: 11.2,
      fuelUnitPriceMilli: 3550,
    },
    text: `MESA PROPANE
(480) 555-0133
Jan 2, 2027
Propane 11.2 gal @ 3.55  39.76
Subtotal  39.76
Tax  3.07
Total  42.83
Cash  50.00
Change  7.17`,
  },
  {
    name: 'pump with faded characters',
    expected: {
      date: '2026-07-20',
      costMinor: 10050,
      vendor: 'Prairie Stop',
      fuelVolume: 30.1,
      fuelUnitPriceMilli: 3339,
    },
    text: `PRAIRIE STOP
KEARNEY NE 68845
O7/2O/26 O8:15
UNLD PUMP 2
GALLONS 3O.1OO
PRICE/GAL S3.339
T0TAL S1OO. 5O
CREDIT`,
  },
  {
    name: 'Canadian pump in litres',
    region: CANADA,
    expected: {
      date: '2026-08-17',
      costMinor: 9085,
      vendor: 'Northland Gas Bar',
      fuelVolume: 50.5,
      fuelUnitPriceMilli: 1799,
    },
    text: `NORTHLAND GAS BAR
Hinton AB T7V 1X3
2026-08-17 13:20
PUMP 4
DIESEL
LITRES  L 50.500
PRICE/L  $ 1.799
FUEL SALES  $ 90.85
TOTAL  CAD $ 90.85
GST INCL.  $ 4.33
INTERAC  $ 90.85`,
  },
  {
    name: 'Canadian pump in cents per litre',
    region: CANADA,
    expected: {
      date: '2026-07-25',
      costMinor: 19221,
      vendor: 'Lakehead Co-op',
      fuelVolume: 120.207,
      fuelUnitPriceMilli: 1599,
    },
    text: `Lakehead Co-op
Thunder Bay, ON P7B 6B3
25/07/2026 16:41
Regular  120.207L @ 159.9 c/L
Fuel  $192.21
HST included  $22.11
TOTAL  $192.21
VISA  $192.21`,
  },
  {
    name: 'Québec pump',
    region: CANADA,
    expected: {
      date: '2026-06-30',
      costMinor: 14307,
      vendor: 'Relais Du Fleuve',
      fuelVolume: 85.21,
      fuelUnitPriceMilli: 1679,
    },
    text: `RELAIS DU FLEUVE
Rimouski QC G5L 2X4
2026/06/30 10:12
Pompe 6 Ordinaire
85,210 L à 1,679 $/L
TOTAL  143,07 $
TPS incluse  6,22 $
TVQ incluse  12,41 $
Merci`,
  },
];
