import { CANADA, type ReceiptSample } from './receipt-sample';

export const RESTAURANT_RECEIPTS: ReceiptSample[] = [
  {
    name: 'tip and a second total',
    expected: { date: '2027-01-05', costMinor: 4820, vendor: 'Casa Lucía' },
    text: `Casa Lucía
Tucson, AZ 85701
Server: Ana  01/05/27 7:14 PM
2 Enchiladas  31.00
2 Horchata  6.00
Subtotal  37.00
Tax  3.20
Total  40.20
Tip  8.00
Total  48.20`,
  },
  {
    name: 'suggested tips below the total',
    expected: { date: '2026-09-19', costMinor: 3462, vendor: 'Red Rock Diner' },
    text: `RED ROCK DINER
Moab, UT 84532
Check 4412  9/19/2026
Burger  16.50
Trout plate  15.30
Subtotal  31.80
Tax  2.82
TOTAL  34.62
Suggested tip
18% Tip 5.72  Total 40.34
20% Tip 6.36  Total 40.98`,
  },
  {
    name: 'card slip with a tip',
    expected: { date: '2026-10-10', costMinor: 7400, vendor: "The Miner's Table" },
    text: `The Miner's Table
CUSTOMER COPY
Oct 10 2026 08:02 pm
VISA xxxx4821
Amount  $61.85
+ Tip  $12.15
= Total  $74.00`,
  },
  {
    name: 'automatic gratuity',
    expected: { date: '2026-12-24', costMinor: 21168, vendor: 'Harbor Chowder House' },
    text: `HARBOR CHOWDER HOUSE
Table 9  Guests 6
12/24/2026
Food  142.00
Drinks  26.00
Sub Total  168.00
Gratuity 18%  30.24
Tax  13.44
Grand Total  211.68`,
  },
  {
    name: 'tip added to the amount paid',
    expected: { date: '2026-08-03', costMinor: 2940, vendor: 'Huckleberry Café' },
    text: `Huckleberry Café
August 3, 2026
Pancakes
$12.50
Omelet
$10.50
Subtotal
$23.00
Tax
$1.40
Total
$24.40
Tip
$5.00
Amount Paid
$29.40`,
  },
  {
    name: 'Canadian pub with a tip',
    region: CANADA,
    expected: { date: '2026-07-16', costMinor: 6762, vendor: 'Glacier Taphouse' },
    text: `GLACIER TAPHOUSE
Jasper AB T0E 1E0
16 Jul 2026 19:44
Subtotal  56.00
GST  2.80
AMOUNT  $58.80
TIP  $8.82
TOTAL  $67.62
APPROVED`,
  },
];
