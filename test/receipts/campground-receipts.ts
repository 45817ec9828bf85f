import { CANADA, type ReceiptSample } from './receipt-sample';

export const CAMPGROUND_RECEIPTS: ReceiptSample[] = [
  {
    name: 'stay with a deposit',
    expected: { date: '2027-01-05', costMinor: 13500, vendor: 'Saguaro Flats RV Park' },
    text: `SAGUARO FLATS RV PARK
Tucson, AZ 85743
Guest Receipt
Site 14 Full hookup 50A
Arrival: 01/05/2027  Departure: 01/08/2027
3 nights @ $45.00  $135.00
Total  $135.00
Deposit 12/02/2026  -$45.00
Balance Due  $90.00`,
  },
  {
    name: 'stay paid in full',
    expected: { date: '2026-10-09', costMinor: 16632, vendor: 'Aspen Meadow Campground' },
    text: `Aspen Meadow Campground
Reservation #88213
Check-in  Fri, Oct 9, 2026
Check-out  Tue, Oct 13, 2026
Site fee  $148.00
Pet fee  $6.00
Subtotal  $154.00
Lodging tax 8%  $12.32
Total  $166.32
Amount Paid  $166.32
Balance  $0.00`,
  },
  {
    name: 'state park permit',
    expected: { date: '2026-09-18', costMinor: 5400, vendor: 'Juniper Springs State Park' },
    text: `JUNIPER SPRINGS STATE PARK
CAMPING PERMIT
09/18/2026 15:07
Camping 2 nts  46.00
Reservation fee  8.00
TOTAL DUE  54.00
CASH  60.00
CHANGE  6.00
Display until 09/20/2026`,
  },
  {
    name: 'stay in columns',
    expected: { date: '2026-11-02', costMinor: 22715, vendor: 'Mesquite Wells Resort' },
    text: `Mesquite Wells Resort
Las Cruces, NM 88007
Arrive
Depart
11/02/2026
11/07/2026
Site rent
Member discount
Subtotal
Tax
Total
$235.00
-$23.50
$211.50
$15.65
$227.15`,
  },
  {
    name: 'monthly site with electricity',
    expected: { date: '2026-12-01', costMinor: 104836, vendor: 'Palm Shadow RV Resort' },
    text: `PALM SHADOW RV RESORT
Yuma, AZ 85365
Invoice Date: Dec 1, 2026
Due Date: Dec 5, 2026
Monthly site  925.00
Electric 771 kWh  123.36
TOTAL  $1,048.36`,
  },
  {
    name: 'provincial park',
    region: CANADA,
    expected: { date: '2026-08-21', costMinor: 13052, vendor: 'Pine Narrows Provincial Park' },
    text: `Pine Narrows Provincial Park
Permit 26-448120
Arrival: 21-Aug-2026
Departure: 23-Aug-2026
Electrical site  105.50
Reservation fee  10.00
Sub-total  115.50
HST  15.02
Total  130.52
Mastercard  130.52`,
  },
];
