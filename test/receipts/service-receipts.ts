import { CANADA, type ReceiptSample } from './receipt-sample';

export const SERVICE_RECEIPTS: ReceiptSample[] = [
  {
    name: 'generator service',
    expected: { date: '2026-08-12', costMinor: 41873, vendor: 'Onward Power Systems' },
    text: `Onward Power Systems
Service Invoice
Invoice No  Date  Terms
A-55120  08/12/2026  Due on receipt
Generator hours 350.2
Oil and filter  88.40
Labor 2.0 @ 160.00  320.00
Misc  3.00
Sales Tax (8.0%)  7.33
TOTAL AMOUNT DUE  $418.73`,
  },
  {
    name: 'quick lube',
    expected: { date: '2026-01-29', costMinor: 12942, vendor: 'Speedy Fleet Lube' },
    text: `SPEEDY FLEET LUBE
DATE: 01/29/2026 03:15 PM
MILEAGE: 32,410
FULL SERVICE 7 QT  109.99
CABIN FILTER  24.99
COUPON SAVE15  -15.00
SUBTOTAL  119.98
SALES TAX  9.44
TOTAL  129.42
MC 4410  129.42
RECOMMEND NEXT SERVICE ON 04/29/2026`,
  },
  {
    name: 'big-box store',
    expected: { date: '2026-09-27', costMinor: 8346, vendor: 'Megamart' },
    text: `Save more every day.
MEGAMART
( 928 ) 555 - 0170
ST# 01417 OP# 009044 TE# 44
RV ANTIFRZ 007891234 3.98 X
WATER HOSE 004411873 24.97 X
GROCERY 48.12 N
SUBTOTAL 77.07
TAX 1 8.300 % 6.39
TOTAL 83.46
DEBIT TEND 83.46
CHANGE DUE 0.00
09/27/26 16:20:44`,
  },
  {
    name: 'home centre with a return policy',
    expected: { date: '2026-05-05', costMinor: 5733, vendor: "Builder's Depot" },
    text: `BUILDER'S DEPOT
0457 00052 18834  05/05/26  09:12 AM
SEALANT <A>  3@11.48  34.44
ROLLER <A>  18.47
SUBTOTAL  52.91
SALES TAX  4.42
TOTAL  $57.33
XXXXXXXXXXXX4821 VISA
USD$ 57.33
POLICY ID DAYS POLICY EXPIRES ON
A 1 90 08/03/2026`,
  },
  {
    name: 'online order',
    expected: { date: '2026-11-30', costMinor: 21593, vendor: 'RV Parts Direct' },
    text: `RV Parts Direct
Order placed November 30, 2026
Shipped on December 2, 2026
Water pump 55 psi  $189.99
Item(s) Subtotal: $189.99
Shipping & Handling: $9.95
Total before tax: $199.94
Estimated tax: $15.99
Grand Total: $215.93`,
  },
  {
    name: 'towing invoice with a misread digit',
    expected: { date: '2026-04-02', costMinor: 87500, vendor: 'Ace Heavy Towing' },
    text: `ACE HEAVY TOWING
Date of service 04/02/2026
Hook up  350.00
Mileage 42 @ 12.50  525.00
Subtotal  875.00
Tax  0.00
Total  375.00
Paid by check`,
  },
  {
    name: 'toll plaza',
    expected: { date: '2026-10-21', costMinor: 1450, vendor: 'Turnpike Authority' },
    text: `TURNPIKE AUTHORITY
Plaza 04 Lane 07
10/21/2026 11:36:20
Class 3
Toll Paid: $14.50
Cash`,
  },
  {
    name: 'truck scale',
    expected: { date: '2026-03-15', costMinor: 1475, vendor: 'Certified Scale' },
    text: `CERTIFIED SCALE
DATE: 3-15-26
STEER AXLE 11240 lb
DRIVE AXLE 19860 lb
GROSS WEIGHT 31100 lb
FEE $14.75
TOTAL $14.75`,
  },
  {
    name: 'amounts above their labels',
    expected: { date: '2026-07-07', costMinor: 4861, vendor: 'Lakeside General Store' },
    text: `Lakeside General Store
7/7/2026
Firewood
45.00
Subtotal
3.61
Tax
48.61
Total
50.00
Cash
1.39
Change`,
  },
  {
    name: 'Canadian tire shop',
    region: CANADA,
    expected: { date: '2026-05-19', costMinor: 73511, vendor: 'Prairie Tire & Brake' },
    text: `PRAIRIE TIRE & BRAKE
Regina SK S4R 8G6
Invoice Date 19/05/2026
Brake pads  262.26
Labour  400.00
Sub-Total  662.26
G.S.T.  33.11
P.S.T.  39.74
Total Invoice  $735.11`,
  },
];
