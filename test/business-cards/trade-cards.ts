import { createCardSample } from './card-sample';

/** Cards of North American businesses. */
export const TRADE_CARDS = [
  createCardSample(
    [
      'Desert Sky RV Repair',
      'Marcus Webb',
      'Owner / Master Technician',
      '(520) 555-0142',
      'marcus@desertskyrv.example',
      'www.desertskyrv.example',
    ],
    {
      name: 'Marcus Webb',
      company: 'Desert Sky RV Repair',
      phone: '(520) 555-0142',
      email: 'marcus@desertskyrv.example',
      website: 'www.desertskyrv.example',
    },
  ),
  createCardSample(
    [
      'Dana Whitfield',
      'Service Advisor',
      'Canyon Diesel, Inc.',
      '4410 E Route 66',
      'Flagstaff, AZ 86004-1234',
      'Office: 928-555-0110',
      'Cell: 928-555-0187',
      'Fax: 928-555-0111',
      'dwhitfield@example.com',
    ],
    {
      name: 'Dana Whitfield',
      company: 'Canyon Diesel, Inc.',
      phone: '928-555-0187',
      email: 'dwhitfield@example.com',
    },
  ),
  createCardSample(
    [
      'BIG SKY',
      'MOBILE RV SERVICE',
      'TOM MCALLISTER',
      'RVTI CERTIFIED TECHNICIAN',
      '406.555.0133',
      'TOM@BIGSKYRV.EXAMPLE',
    ],
    {
      name: 'Tom McAllister',
      company: 'BIG SKY MOBILE RV SERVICE',
      phone: '406.555.0133',
      email: 'tom@bigskyrv.example',
    },
  ),
  createCardSample(
    [
      'Saguaro Flats RV Resort',
      '"Your home in the desert"',
      'Priya Raman, General Manager',
      'Fax (623) 555-0102  Tel (623) 555-0101',
      'PO Box 4471, Wickenburg, AZ 85358',
      'saguaroflats.example',
    ],
    {
      name: 'Priya Raman',
      company: 'Saguaro Flats RV Resort',
      phone: '(623) 555-0101',
      website: 'saguaroflats.example',
    },
  ),
  createCardSample(
    [
      'Open Road Mutual Insurance',
      'Keisha Okonkwo',
      'Licensed Agent',
      'License #2085550199',
      'T 208 555 0160 | F 208 555 0161 | M 208 555 0162',
      'k.okonkwo@openroad.example',
    ],
    {
      name: 'Keisha Okonkwo',
      company: 'Open Road Mutual Insurance',
      phone: '208 555 0162',
      email: 'k.okonkwo@openroad.example',
    },
  ),
  createCardSample(
    [
      'Helen Cho, DVM',
      'Red Rock Animal Hospital',
      '1200 Main Street',
      'Moab, UT 84532',
      '435-555-0119 phone',
      '435-555-0120 fax',
      'www.redrockvet.example',
    ],
    {
      name: 'Helen Cho',
      company: 'Red Rock Animal Hospital',
      phone: '435-555-0119',
      website: 'www.redrockvet.example',
    },
  ),
  createCardSample(
    [
      'SUNRUNNER SOLAR LLC',
      'Panels • Lithium • Inverters',
      'Eli Brandvold',
      'Installer',
      'Call or text 541-555-0175',
      'eli @ sunrunner.example',
    ],
    {
      name: 'Eli Brandvold',
      company: 'SUNRUNNER SOLAR LLC',
      phone: '541-555-0175',
      email: 'eli@sunrunner.example',
    },
  ),
  createCardSample(
    [
      "Joe's Tire & Towing",
      '24 Hour Roadside Service',
      'Exit 17, I-10',
      'Quartzsite, AZ 85346',
      '1-800-555-0148',
    ],
    { company: "Joe's Tire & Towing", phone: '1-800-555-0148' },
  ),
  createCardSample(
    [
      "Pat O'Brien",
      'Sales Consultant',
      'Lakeshore Motorhomes',
      'Fax:',
      'Office:',
      'Mobile:',
      '(231) 555-0170',
      '(231) 555-0171',
      '(231) 555-0172',
      'pobrien@lakeshore.example',
    ],
    {
      name: "Pat O'Brien",
      company: 'Lakeshore Motorhomes',
      phone: '(231) 555-0172',
      email: 'pobrien@lakeshore.example',
    },
  ),
  createCardSample(
    [
      'Northwind',
      'Ingrid Solheim',
      'Marketing Director',
      'ingrid.solheim@northwind.example',
      '+1 (206) 555-0123 ext. 214',
      'https://northwind.example/',
    ],
    {
      name: 'Ingrid Solheim',
      company: 'Northwind',
      phone: '+1 (206) 555-0123 ext. 214',
      email: 'ingrid.solheim@northwind.example',
      website: 'https://northwind.example',
    },
  ),
  createCardSample(
    [
      'Miller & Sons Welding',
      'Hitches, Racks, Frame Repair',
      'Ray Miller',
      'Shop 575-555-0131  Cell 575-555-0139',
      'Serving Luna County since 1987',
    ],
    { name: 'Ray Miller', company: 'Miller & Sons Welding', phone: '575-555-0139' },
  ),
  createCardSample(
    [
      'Gulf Breeze Campground',
      'Open all year',
      '8800 Hwy 98 W, Navarre, FL 32566 850-555-0155',
      'stay@gulfbreeze.example',
      'Find us on Facebook',
    ],
    { company: 'Gulf Breeze Campground', phone: '850-555-0155', email: 'stay@gulfbreeze.example' },
  ),
  createCardSample(
    [
      'J. R. Tolliver',
      'Certified RV Inspector',
      'TRUE NORTH INSPECTIONS',
      'e: jr@truenorth.example',
      'w: truenorth.example',
      'p: 903.555.0164',
    ],
    {
      name: 'J. R. Tolliver',
      company: 'TRUE NORTH INSPECTIONS',
      phone: '903.555.0164',
      email: 'jr@truenorth.example',
      website: 'truenorth.example',
    },
  ),
  createCardSample(
    [
      'Shine On Detailing',
      'We come to you!',
      'Luis Ortega  (760) 555-0129',
      '@shineondetail',
      'www. shineon.example',
    ],
    {
      name: 'Luis Ortega',
      company: 'Shine On Detailing',
      phone: '(760) 555-0129',
      website: 'www.shineon.example',
    },
  ),
  createCardSample(['Baxter Propane Co.', 'Fax 307-555-0146', 'orders@baxterpropane.example'], {
    company: 'Baxter Propane Co.',
    email: 'orders@baxterpropane.example',
  }),
  createCardSample(
    [
      'Samantha Reyes-Lund',
      'REALTOR®',
      'High Mesa Realty',
      'DRE# 01555234',
      '602-555-0190 (office) 602-555-0191 (cell)',
      'sam@highmesa.example',
    ],
    {
      name: 'Samantha Reyes-Lund',
      company: 'High Mesa Realty',
      phone: '602-555-0191',
      email: 'sam@highmesa.example',
    },
  ),
  createCardSample(
    [
      'Coastal Awning & Upholstery',
      'Toll Free: 888-555-0107',
      'Local: 361-555-0108',
      'Wanda Pruitt - Owner',
      'Rockport, TX',
    ],
    { name: 'Wanda Pruitt', company: 'Coastal Awning & Upholstery', phone: '361-555-0108' },
  ),
  createCardSample(
    [
      'Frank Delaney Jr.',
      'President',
      'Delaney Generator Systems',
      '207·555·0115',
      '14 Harbor Rd, Portland, ME 04101-2207',
      'DelaneyGen.example',
    ],
    {
      name: 'Frank Delaney Jr.',
      company: 'Delaney Generator Systems',
      phone: '207-555-0115',
      website: 'delaneygen.example',
    },
  ),
];
