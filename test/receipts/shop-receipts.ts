import { CANADA, type ReceiptSample } from './receipt-sample';

export const SHOP_RECEIPTS: ReceiptSample[] = [
  {
    name: 'repair invoice with section totals',
    expected: { date: '2027-01-03', costMinor: 58999, vendor: 'Mesa RV Electric' },
    text: `MESA RV ELECTRIC
2210 W Main St
Mesa, AZ 85201
INVOICE 20417  Date: 01/03/2027
2021 Tiffin Allegro  Odometer 48,030
Replace inverter
Parts Total  362.00
Labor Total  198.00
Subtotal  560.00
Sales Tax  29.99
Invoice Total  $589.99
Warranty expires 01/03/2028`,
  },
  {
    name: 'dealer repair order',
    expected: { date: '2026-05-14', costMinor: 184462, vendor: 'High Plains Truck Service' },
    text: `High Plains Truck Service
Amarillo, TX 79118
RO 771204
In service 03/12/2021
Opened 05/12/26  Closed 05/14/26
Engine oil 15W40 4.5 GAL  112.46
LABOR AMOUNT  1,050.00
PARTS AMOUNT  684.20
SHOP SUPPLIES  50.00
TOTAL CHARGES  1,784.20
SALES TAX  60.42
PLEASE PAY THIS AMOUNT  1,844.62`,
  },
  {
    name: 'hardware store, cash',
    expected: { date: '2026-11-14', costMinor: 6418, vendor: 'Harbor Hardware' },
    text: `HARBOR HARDWARE
(541) 555-0188
2 x 300A inverter fuse  24.98 T
Lap sealant  27.98 T
O-ring kit  6.49 T
SUBTOTAL  59.45
TAX  4.73
TOTAL  64.18
CASH TENDERED  100.00
CHANGE DUE  35.82
11/14/26 10:22 AM
RETURN BY 02/12/27`,
  },
  {
    name: 'supermarket with savings',
    expected: { date: '2026-12-22', costMinor: 4127, vendor: 'Valley Market' },
    text: `Valley Market
Store 118
MILK 1 GAL  3.89 F
COFFEE  12.99 F
COUPON  2.00-
RV TISSUE  8.49 T
CHARCOAL  16.15 T
TAX  1.75
**** BALANCE  41.27
VISA  41.27
CHANGE  0.00
TOTAL NUMBER OF ITEMS SOLD = 4
YOUR TOTAL SAVINGS  6.30
12/22/26 05:41pm`,
  },
  {
    name: 'parts store, alternating lines',
    expected: { date: '2026-04-07', costMinor: 9157, vendor: 'Trailhead Auto Parts' },
    text: `TRAILHEAD AUTO PARTS
04/07/2026
WIPER BLADE 32IN
54.98
AIR FILTER
29.99
SUBTOTAL
84.97
TAX 7.77%
6.60
TOTAL
91.57
CASH
100.00
CHANGE
8.43`,
  },
  {
    name: 'tire shop, labels before all amounts',
    expected: { date: '2026-03-19', costMinor: 412884, vendor: 'Big Sky Tire' },
    text: `BIG SKY TIRE
Billings, MT 59101
March 19, 2026
6 x 275/80R22.5
Mount and balance
Disposal
SUBTOTAL
TAX
TOTAL
THANK YOU FOR YOUR BUSINESS
3,708.84
360.00
60.00
4,128.84
0.00
4,128.84`,
  },
  {
    name: 'mobile technician',
    expected: { date: '2026-02-11', costMinor: 27500, vendor: "Dave's Mobile RV Repair" },
    text: `Dave's Mobile RV Repair
Invoice #1042
Date 2/11/26
Service call  $95.00
Water heater element, 1.5 hr  $180.00
Amount Due  $275.00
Next service due 2/11/27`,
  },
  {
    name: 'truck wash',
    expected: { date: '2026-10-28', costMinor: 7850, vendor: 'Blue Mesa Truck Wash' },
    text: `~ ;: _
BLUE MESA TRUCK WASH
28OCT26 13:55
MOTORHOME WASH  62.00
RAIN REPELLENT  16.50
TOTAL SALE  78.50
AMEX  78.50`,
  },
  {
    name: 'Canadian store with two taxes',
    region: CANADA,
    expected: { date: '2026-07-14', costMinor: 10078, vendor: 'Kootenay Outdoor Supply' },
    text: `KOOTENAY OUTDOOR SUPPLY
Cranbrook BC V1C 3S8
07/14/2026 11:31
SEWER HOSE KIT  69.99
LEVEL BLOCKS  19.99
SUBTOTAL  89.98
GST 5%  4.50
PST 7%  6.30
TOTAL  100.78
DEBIT TEND  100.78`,
  },
  {
    name: 'Canadian store with an ambiguous date',
    region: CANADA,
    expected: { date: '2026-09-08', costMinor: 2825, vendor: 'Maple Home Centre' },
    text: `MAPLE HOME CENTRE
08/09/26 14:02
BUTYL TAPE  25.00
SUB TOTAL  25.00
HST  3.25
TOTAL  28.25
CASH  40.00
CHANGE  11.75`,
  },
  {
    name: 'Québec garage',
    region: CANADA,
    expected: { date: '2026-06-22', costMinor: 126473, vendor: 'Garage Bélanger' },
    text: `Garage Bélanger
Lévis QC G6V 7M5
Facture 5531
22 juin 2026
Freins arrière  1 100,00 $
Sous-total  1 100,00 $
TPS  55,00 $
TVQ  109,73 $
Total  1 264,73 $`,
  },
];
