import { CANADA, type ReceiptSample } from './receipt-sample';

export const TRAVEL_RECEIPTS: ReceiptSample[] = [
  {
    name: 'warehouse club pump',
    expected: {
      date: '2026-11-09',
      costMinor: 14888,
      vendor: 'Bulk Barn Fuel',
      fuelVolume: 51.356,
      fuelUnitPriceMilli: 2899,
    },
    text: `Bulk Barn Fuel #0441
Albuquerque, NM 87109
Member# 111902837465
Invoice # 52210
Date: 11/09/26
Time: 10:17
Auth# 02291D
Pump  Gallons  Price
9  51.356  $ 2.899
Product  Amount
Regular  $ 148.88
Total Sale  $ 148.88
SALE - Chip Read`,
  },
  {
    name: 'prepaid pump with a refund of the rest',
    expected: {
      date: '2026-06-04',
      costMinor: 8712,
      vendor: 'Sinclair Junction',
      fuelVolume: 24.9,
      fuelUnitPriceMilli: 3499,
    },
    text: `SINCLAIR JUNCTION
RAWLINS WY 82301
06/04/2026 07:55:02
Prepay CA #03  100.00
UNLEADED PUMP 3
24.900 GAL @ 3.499/GAL  87.12
Subtotal  87.12
Total  87.12
Cash  100.00
Change  -12.88`,
  },
  {
    name: 'pump with a car wash',
    expected: {
      date: '2026-05-23',
      costMinor: 7463,
      vendor: 'Gulf Breeze Mart',
      fuelVolume: 19.584,
      fuelUnitPriceMilli: 3199,
    },
    text: `Gulf Breeze Mart
Pensacola FL 32507
Sat 05/23/26
Unleaded 19.584 gal
$3.199/gal
Fuel $62.65
Ice 2 @ 2.99 $5.98
Car wash $6.00
Total Due $74.63
Discover $74.63`,
  },
  {
    name: 'pump, values before the footer',
    expected: {
      date: '2026-03-02',
      costMinor: 20154,
      vendor: 'Lone Star Travel Stop',
      fuelVolume: 56.789,
      fuelUnitPriceMilli: 3549,
    },
    text: `LONE STAR TRAVEL STOP
I-10 EXIT 257
DATE
TIME
PUMP
PRODUCT
GALLONS
PRICE/GAL
TOTAL
03/02/2026
06:41
18
ULSD
56.789
3.549
201.54`,
  },
  {
    name: 'card lock in litres',
    region: CANADA,
    expected: {
      date: '2026-09-03',
      costMinor: 31208,
      vendor: 'Yukon Cardlock',
      fuelVolume: 160.12,
      fuelUnitPriceMilli: 1949,
    },
    text: `YUKON CARDLOCK
WATSON LAKE YT
26/09/03 18:22
2026-09-03
DIESEL CLEAR
160.120 L  AT  $1.949/L
SALE $312.08
GST INCLUDED IN FUEL $14.86
VISA PURCHASE $312.08`,
  },
  {
    name: 'pump with a dotted total',
    region: CANADA,
    expected: {
      date: '2026-08-29',
      costMinor: 11230,
      vendor: 'Fundy Fuels',
      fuelVolume: 68.52,
      fuelUnitPriceMilli: 1639,
    },
    text: `Fundy Fuels
Moncton NB E1C 8X3
Aug 29 2026 09:14 am
Pump 2 Regular
Volume 68.520 L
Price/Litre $1.639
Total.........$112.30
HST incl......$14.65`,
  },
  {
    name: 'federal campground confirmation',
    expected: { date: '2027-03-12', costMinor: 8800, vendor: 'Cottonwood Cove Campground' },
    text: `Cottonwood Cove Campground
Order Date: Dec 14, 2026
Check In: Mar 12, 2027 2:00 PM
Check Out: Mar 16, 2027 11:00 AM
Use Fee (4 nights)  $80.00
Reservation Fee  $8.00
Taxes  $0.00
Order Total: $88.00`,
  },
  {
    name: 'campground folio',
    expected: { date: '2026-07-01', costMinor: 19764, vendor: 'Whispering Pines KOA' },
    text: `WHISPERING PINES KOA
Site: 47  Adults: 2
Arrival  Departure  Nights
7/1/2026  7/4/2026  3
Site charges  195.00
Rewards discount  (19.50)
Firewood  8.00
Taxes  14.14
Total Charges  197.64
Total Payments  197.64
Balance Due  0.00`,
  },
  {
    name: 'fairground envelope',
    expected: { date: '2026-04-18', costMinor: 3000, vendor: 'Lincoln County Fairgrounds' },
    text: `Lincoln County Fairgrounds
RECEIPT No. 3381
Date 4-18-26
1 night electric
Amount Paid $30.00
Cash`,
  },
  {
    name: 'national park in two languages',
    region: CANADA,
    expected: { date: '2026-07-09', costMinor: 8925, vendor: 'Tunnel Ridge Campground' },
    text: `Tunnel Ridge Campground
Arrival / Arrivée 2026-07-09
Departure / Départ 2026-07-11
Camping  73.50
Reservation  11.50
Subtotal / Sous-total  85.00
GST / TPS  4.25
Total  $89.25`,
  },
  {
    name: 'barbecue counter',
    expected: { date: '2026-02-27', costMinor: 3897, vendor: 'Smoky Hill BBQ' },
    text: `SMOKY HILL BBQ
Order #66
Ordered: 2/27/26 12:31 PM
1 Brisket Plate $19.00
1 Rib Basket $11.00
Subtotal $30.00
Tax $2.48
Tip $6.49
Total $38.97
Input Type C (EMV Chip Read)`,
  },
  {
    name: 'diner with a cash discount',
    expected: { date: '2026-10-15', costMinor: 2743, vendor: 'Route 66 Grill' },
    text: `Route 66 Grill
10/15/2026 8:12 AM
2 Breakfast Special  21.90
2 Coffee  3.50
Subtotal  25.40
Tax  2.03
Total  27.43
If paying by card add 3%  0.82
CASH  30.00
CHANGE  2.57`,
  },
  {
    name: 'steakhouse slip in columns',
    expected: { date: '2026-12-31', costMinor: 13900, vendor: "Cattleman's Table" },
    text: `CATTLEMAN'S TABLE
31-Dec-2026 9:48:10P
Amount
Tip
Total
$115.83
$23.17
$139.00
Retain this copy`,
  },
  {
    name: 'Québec restaurant',
    region: CANADA,
    expected: { date: '2026-06-28', costMinor: 6083, vendor: 'Bistro Du Quai' },
    text: `BISTRO DU QUAI
2026-06-28 19:02
ADDITION #4471
2 Moules frites 46,00 $
SOUS-TOTAL 46,00 $
TPS 2,30 $
TVQ 4,59 $
TOTAL 52,89 $
POURBOIRE 7,94 $
TOTAL 60,83 $`,
  },
];
