import { createCardSample } from './card-sample';

/** Cards that RV owners hand out. They name no company. */
export const TRAVELLER_CARDS = [
  createCardSample(
    [
      'Bob & Linda Henderson',
      'Full-time RVers since 2019',
      'Bob 605-555-0121',
      'Linda 605-555-0122',
      'bobandlinda@example.com',
    ],
    { name: 'Bob & Linda Henderson', phone: '605-555-0121', email: 'bobandlinda@example.com' },
  ),
  createCardSample(
    [
      'Home is where we park it',
      'JIM AND CAROL NOVAK',
      '2018 Newmar Dutch Star',
      'SKP #155501',
      '(936) 555-0177',
      'novaks@example.net',
    ],
    { name: 'Jim and Carol Novak', phone: '(936) 555-0177', email: 'novaks@example.net' },
  ),
  createCardSample(
    [
      'Roaming Free',
      'Steve & Deb',
      'Kowalski',
      'and Biscuit the beagle',
      'Cell: 414-555-0136',
      'www.roamingfree.example',
    ],
    { name: 'Steve & Deb Kowalski', phone: '414-555-0136', website: 'www.roamingfree.example' },
  ),
  createCardSample(
    [
      'Gary Lindqvist & Maureen Tate',
      'Retired and loving it!',
      'PMB 5501, 316 Villa Dr',
      'Box Elder, SD 57719',
      'garyandmo@example.org',
    ],
    { name: 'Gary Lindqvist & Maureen Tate', email: 'garyandmo@example.org' },
  ),
  createCardSample(['The Petersons', 'Don & Sue', 'Happy Trails', '503-555-0144'], {
    name: 'Don & Sue',
    phone: '503-555-0144',
  }),
  createCardSample(
    [
      'Marge Sutter',
      'Solo and still rolling',
      'FMCA F455501',
      'marge.sutter@example.com',
      '702 555 0198',
    ],
    { name: 'Marge Sutter', phone: '702 555 0198', email: 'marge.sutter@example.com' },
  ),
  createCardSample(
    ['Chuck + Annie Rowe', 'youtube.com/@rowetrip', 'rowetrip.example', 'hello@rowetrip.example'],
    { name: 'Chuck + Annie Rowe', email: 'hello@rowetrip.example', website: 'rowetrip.example' },
  ),
  createCardSample(
    [
      'Walt & Ginny Park',
      'Snowbirds from Minnesota',
      'His cell 218-555-0151',
      'Her cell 218-555-0152',
    ],
    { name: 'Walt & Ginny Park', phone: '218-555-0151' },
  ),
  createCardSample(['Adventure Awaits', 'See you down the road'], {}),
];
