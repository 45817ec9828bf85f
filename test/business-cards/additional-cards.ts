import { createCardSample } from './card-sample';

/** More cards of every kind. */
export const ADDITIONAL_CARDS = [
  createCardSample(
    [
      'Rolling Wrench RV',
      'Mobile Service • Warranty Work',
      'Darnell Pickett',
      'RVIA Master Tech',
      '(251) 555-0149',
      'darnell@rollingwrench.example',
    ],
    {
      name: 'Darnell Pickett',
      company: 'Rolling Wrench RV',
      phone: '(251) 555-0149',
      email: 'darnell@rollingwrench.example',
    },
  ),
  createCardSample(
    [
      'Lorraine & Phil Gustafson',
      "On the road since '16",
      'Tiffin Phaeton + Jeep',
      'lorraine.g@example.com',
      'L: 763-555-0161  P: 763-555-0162',
    ],
    { name: 'Lorraine & Phil Gustafson', phone: '763-555-0161', email: 'lorraine.g@example.com' },
  ),
  createCardSample(
    [
      'PINE HOLLOW KOA HOLIDAY',
      '5120 Ridge Pike',
      'Bellefonte, PA 16823',
      'Reservations 800-555-0184',
      'Info 814-555-0185',
      'www.pinehollow.example',
    ],
    {
      company: 'PINE HOLLOW KOA HOLIDAY',
      phone: '800-555-0184',
      website: 'www.pinehollow.example',
    },
  ),
  createCardSample(
    [
      'Yuki Tanabe',
      'Account Executive',
      'Voltaic Ridge Batteries',
      'M +1 775 555 0122',
      'yuki.tanabe@voltaicridge.example',
      'voltaicridge.example',
    ],
    {
      name: 'Yuki Tanabe',
      company: 'Voltaic Ridge Batteries',
      phone: '+1 775 555 0122',
      email: 'yuki.tanabe@voltaicridge.example',
      website: 'voltaicridge.example',
    },
  ),
  createCardSample(
    ['Honey Wagon Express', 'Holding tank pump-outs', 'Call Sonny', '928.555.0176'],
    { company: 'Honey Wagon Express', phone: '928.555.0176' },
  ),
  createCardSample(
    [
      'Cedar Valley Ford',
      'BRITTANY SCHAEFER',
      'Commercial Service Writer',
      '1800 Auto Mall Dr | Cedar City, UT 84720',
      'P: (435) 555-0105 | F: (435) 555-0106',
      'bschaefer@cedarvalleyford.example',
    ],
    {
      name: 'Brittany Schaefer',
      company: 'Cedar Valley Ford',
      phone: '(435) 555-0105',
      email: 'bschaefer@cedarvalleyford.example',
    },
  ),
  createCardSample(
    [
      'Renée and André Thibodeau',
      'Moncton, NB  E1C 4M3',
      '506-555-0197',
      'thibodeau.ra@example.net',
    ],
    { name: 'Renée and André Thibodeau', phone: '506-555-0197', email: 'thibodeau.ra@example.net' },
  ),
  createCardSample(
    [
      'Paws & Go Pet Sitting',
      'Bonded and insured',
      'Marguerite Ellison',
      'text 830-555-0124',
      'pawsandgo@example.com',
    ],
    {
      name: 'Marguerite Ellison',
      company: 'Paws & Go Pet Sitting',
      phone: '830-555-0124',
      email: 'pawsandgo@example.com',
    },
  ),
  createCardSample(
    [
      'Capt. Wes Landry',
      'Bayou Fishing Charters, L.L.C.',
      'USCG Licensed',
      'Boat 985-555-0132',
      'Cell 985-555-0133',
      'BAYOUCHARTERS.EXAMPLE',
    ],
    {
      name: 'Capt. Wes Landry',
      company: 'Bayou Fishing Charters, L.L.C.',
      phone: '985-555-0133',
      website: 'bayoucharters.example',
    },
  ),
  createCardSample(
    ['Not all who wander are lost', 'Ed Nakamura', 'www.edwanders.example', 'ed@edwanders.example'],
    { name: 'Ed Nakamura', email: 'ed@edwanders.example', website: 'www.edwanders.example' },
  ),
  createCardSample(
    [
      'A-1 Leveling & Hydraulics',
      'Jacks, Slides, Steps',
      'Elkhart, Indiana',
      '574-555-0156',
      'Fax 574-555-0157',
      'Vaughn Yoder, Proprietor',
    ],
    { name: 'Vaughn Yoder', company: 'A-1 Leveling & Hydraulics', phone: '574-555-0156' },
  ),
  createCardSample(
    [
      'Bureau of Land Management',
      'La Posa Field Office',
      'Marisol Quintero',
      'Park Ranger',
      'Office (928) 555-0103',
      'mquintero@example.org',
    ],
    {
      name: 'Marisol Quintero',
      company: 'Bureau of Land Management',
      phone: '(928) 555-0103',
      email: 'mquintero@example.org',
    },
  ),
  createCardSample(['TED & JOYCE', 'WINSLOW', 'Good Sam Life Members', '(559) 555-0188'], {
    name: 'Ted & Joyce Winslow',
    phone: '(559) 555-0188',
  }),
  createCardSample(
    [
      'Sagebrush Quilts',
      'handmade on the road',
      'Noreen Falk',
      'sagebrushquilts.example/shop',
      'noreen@sagebrushquilts.example',
    ],
    {
      name: 'Noreen Falk',
      company: 'Sagebrush Quilts',
      email: 'noreen@sagebrushquilts.example',
      website: 'sagebrushquilts.example/shop',
    },
  ),
  createCardSample(
    [
      'Summit Extended Warranty Corp.',
      'Desmond Achebe, CIC',
      'Senior Claims Adjuster',
      'Toll-Free 877-555-0150 x4417',
      'Fax 877-555-0159',
      'Suite 900, 55 Wacker Dr, Chicago IL 60601',
    ],
    {
      name: 'Desmond Achebe',
      company: 'Summit Extended Warranty Corp.',
      phone: '877-555-0150 x4417',
    },
  ),
  createCardSample(
    [
      'Gulf Coast Urgent Care',
      'Walk-ins welcome',
      'Nadia Haddad, FNP',
      'Ph 251.555.0112  Fx 251.555.0113',
    ],
    { name: 'Nadia Haddad', company: 'Gulf Coast Urgent Care', phone: '251.555.0112' },
  ),
  createCardSample(
    [
      'Roberto Salcido',
      'Carrocería y Pintura Salcido',
      'Puerto Peñasco, Sonora',
      'WhatsApp +52 638 555 0171',
    ],
    { name: 'Roberto Salcido', company: 'Carrocería y Pintura Salcido', phone: '+52 638 555 0171' },
  ),
  createCardSample(
    [
      'Jan Whitaker & Pam Ruiz',
      'The Traveling Teachers',
      'janandpam@example.com',
      "Jan's cell: 970-555-0109",
    ],
    { name: 'Jan Whitaker & Pam Ruiz', phone: '970-555-0109', email: 'janandpam@example.com' },
  ),
  createCardSample(
    [
      'FLEXCOAT ROOFING',
      'Lifetime RV roofs',
      'Grant Holloway  Estimator',
      't 352 555 0194',
      'e grant@flexcoat.example',
      'w www.flexcoat.example',
    ],
    {
      name: 'Grant Holloway',
      company: 'FLEXCOAT ROOFING',
      phone: '352 555 0194',
      email: 'grant@flexcoat.example',
      website: 'www.flexcoat.example',
    },
  ),
  createCardSample(
    [
      'Four Winds Storage',
      'Covered & Uncovered',
      'Gate hours 6am-10pm',
      '13350 S Frontage Rd Yuma AZ 85367',
      '928-555-0165',
    ],
    { company: 'Four Winds Storage', phone: '928-555-0165' },
  ),
];
