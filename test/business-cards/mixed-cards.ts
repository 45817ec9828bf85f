import { createCardSample } from './card-sample';

/** Cards of every kind, some with recognition noise. */
export const MIXED_CARDS = [
  createCardSample(
    [
      'ROADRUNNER MOBILE MECHANIC',
      'Diesel & Gas',
      'Terrence Boyd',
      'C: 505-555-0118',
      'roadrunnerfix@example.com',
    ],
    {
      name: 'Terrence Boyd',
      company: 'ROADRUNNER MOBILE MECHANIC',
      phone: '505-555-0118',
      email: 'roadrunnerfix@example.com',
    },
  ),
  createCardSample(
    [
      'Whispering Pines',
      'RV Park & Cabins',
      'Your hosts: Al & Judy Kramer',
      '2290 County Road 12',
      'Custer SD 57730',
      '(605) 555-0163',
      'www.whisperingpines.example',
    ],
    {
      name: 'Al & Judy Kramer',
      company: 'Whispering Pines RV Park & Cabins',
      phone: '(605) 555-0163',
      website: 'www.whisperingpines.example',
    },
  ),
  createCardSample(
    [
      'Mei-Ling Tsai',
      'Watercolor Artist',
      'meiling@example.org',
      'meilingpaints.example',
      '415.555.0172',
    ],
    {
      name: 'Mei-Ling Tsai',
      phone: '415.555.0172',
      email: 'meiling@example.org',
      website: 'meilingpaints.example',
    },
  ),
  createCardSample(
    [
      'Cascade Chassis & Alignment',
      'DWAYNE HUTCHINS',
      'Shop Foreman',
      'Direct: 541-555-0126',
      'Main: 541-555-0100',
      'Fax: 541-555-0109',
      'dwayne@cascadechassis.example',
    ],
    {
      name: 'Dwayne Hutchins',
      company: 'Cascade Chassis & Alignment',
      phone: '541-555-0126',
      email: 'dwayne@cascadechassis.example',
    },
  ),
  createCardSample(
    [
      'Rick & Sandy Oberholtzer',
      '"Two for the Road"',
      '2020 Grand Design Solitude',
      'Rick: (717) 555-0134',
      'Sandy: (717) 555-0135',
      'rsober@example.net',
    ],
    { name: 'Rick & Sandy Oberholtzer', phone: '(717) 555-0134', email: 'rsober@example.net' },
  ),
  createCardSample(
    [
      '® Ironwood Credit Union',
      'Tamika Fontaine',
      'Loan Officer | NMLS 1555023',
      'P 480.555.0145  F 480.555.0146',
      'tfontaine@ironwoodcu.example',
      'ironwoodcu.example/rv-loans',
    ],
    {
      name: 'Tamika Fontaine',
      company: 'Ironwood Credit Union',
      phone: '480.555.0145',
      email: 'tfontaine@ironwoodcu.example',
      website: 'ironwoodcu.example/rv-loans',
    },
  ),
  createCardSample(
    [
      'Dr. Anil Deshmukh',
      'Family Dentistry',
      'Border Smiles Dental Clinic',
      'Av. A 210, Los Algodones, B.C. 21970',
      'US line (928) 555-0181',
    ],
    { name: 'Dr. Anil Deshmukh', company: 'Border Smiles Dental Clinic', phone: '(928) 555-0181' },
  ),
  createCardSample(['Gus Papadakis', 'The Awning Guy', '727-555-0158', 'Free estimates'], {
    name: 'Gus Papadakis',
    company: 'The Awning Guy',
    phone: '727-555-0158',
  }),
  createCardSample(
    [
      'LONE STAR',
      'WINDSHIELD & GLASS',
      'Insurance claims welcome',
      'Ask for Benny',
      '210-555-0193',
      'lonestarglass.example',
    ],
    {
      company: 'LONE STAR WINDSHIELD & GLASS',
      phone: '210-555-0193',
      website: 'lonestarglass.example',
    },
  ),
  createCardSample(
    [
      'Norm and Betty-Jo Vickers',
      'Camp Hosts, Site 14',
      'Livingston, Texas',
      'normvickers@example.com',
      'cell 936 555 0104',
    ],
    { name: 'Norm and Betty-Jo Vickers', phone: '936 555 0104', email: 'normvickers@example.com' },
  ),
  createCardSample(
    [
      'Zoë Lefèvre',
      'Photographer',
      'Wild Light Studio',
      '+33 6 55 50 12 34',
      'zoe@wildlight.example',
    ],
    {
      name: 'Zoë Lefèvre',
      company: 'Wild Light Studio',
      phone: '+33 6 55 50 12 34',
      email: 'zoe@wildlight.example',
    },
  ),
  createCardSample(
    [
      'Anderson Mail Forwarding',
      '3900 S Western Ave Ste 200',
      'Sioux Falls, SD 57105',
      'Phone 605-555-0140 / Fax 605-555-0141',
      'Email: help@andersonmail.example',
      'Web: www.andersonmail.example',
    ],
    {
      company: 'Anderson Mail Forwarding',
      phone: '605-555-0140',
      email: 'help@andersonmail.example',
      website: 'www.andersonmail.example',
    },
  ),
  createCardSample(
    [
      'Curtis Yazzie',
      'Tour Guide',
      'Painted Mesa Jeep Tours',
      'm. 928-555-0167',
      'o. 928-555-0168',
    ],
    { name: 'Curtis Yazzie', company: 'Painted Mesa Jeep Tours', phone: '928-555-0167' },
  ),
  createCardSample(
    [
      'KAREN & MIKE DELUCA',
      'Chasing 70 Degrees',
      'Instagram: @chasing70',
      'karen.deluca@example.com',
      '(315) 555-0116',
    ],
    { name: 'Karen & Mike Deluca', phone: '(315) 555-0116', email: 'karen.deluca@example.com' },
  ),
  createCardSample(
    [
      'Brightwell Satellite',
      'Internet for the road',
      'Oluwaseun Adeyemi',
      'Field Technician',
      'seun@brightwell.example',
      '(469)555-0179',
    ],
    {
      name: 'Oluwaseun Adeyemi',
      company: 'Brightwell Satellite',
      phone: '(469)555-0179',
      email: 'seun@brightwell.example',
    },
  ),
  createCardSample(
    [
      'Law Office of Ruth Abrams, PLLC',
      'Ruth Abrams, Esq.',
      'Domicile and Estate Planning',
      'Tel. 352-555-0127',
      'Facsimile 352-555-0128',
    ],
    { name: 'Ruth Abrams', company: 'Law Office of Ruth Abrams, PLLC', phone: '352-555-0127' },
  ),
  createCardSample(
    [
      'a',
      'Blue Heron Marina & Campground',
      '= ~',
      'Cliff Sorensen  Harbormaster',
      '360-555-0153',
      'cliff@blueheron.example',
    ],
    {
      name: 'Cliff Sorensen',
      company: 'Blue Heron Marina & Campground',
      phone: '360-555-0153',
      email: 'cliff@blueheron.example',
    },
  ),
  createCardSample(
    ['Hank Dubois', 'U.S. Navy, Retired', 'KD5ZZZ', 'hank555@example.net', '337-555-0195'],
    { name: 'Hank Dubois', phone: '337-555-0195', email: 'hank555@example.net' },
  ),
  createCardSample(
    [
      "Mama Rosa's Pizzeria",
      'Dine in • Take out • Delivery',
      '77 Front St, Bandon OR 97411',
      '541-555-0114',
      'mamarosas.example',
    ],
    { company: "Mama Rosa's Pizzeria", phone: '541-555-0114', website: 'mamarosas.example' },
  ),
  createCardSample(
    [
      'Tri-County Weigh & Scale',
      'Lyle Ferris',
      'Weighmaster',
      'Mobile  (308) 555-0137',
      'Fax  (308) 555-0138',
    ],
    { name: 'Lyle Ferris', company: 'Tri-County Weigh & Scale', phone: '(308) 555-0137' },
  ),
];
