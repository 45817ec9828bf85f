import { createCardSample } from './card-sample';

/** Cards with accents, and with numbers and postal codes from outside the United States. */
export const INTERNATIONAL_CARDS = [
  createCardSample(
    [
      'José Ángel Núñez',
      'Propietario',
      'Taller Mecánico El Faro',
      'Calle 5 No. 120, C.P. 83550',
      'Cel. +52 638 555 0143',
      'jose@elfaro.example',
    ],
    {
      name: 'José Ángel Núñez',
      company: 'Taller Mecánico El Faro',
      phone: '+52 638 555 0143',
      email: 'jose@elfaro.example',
    },
  ),
  createCardSample(
    [
      'Camping du Lac Bleu',
      'HÉLÈNE CÔTÉ',
      'Directrice',
      '125, chemin du Lac, Magog (Québec) J1X 3W4',
      'Téléc. : 819 555-0113',
      'Tél. : 819 555-0112',
      'www.lacbleu.example',
    ],
    {
      name: 'Hélène Côté',
      company: 'Camping du Lac Bleu',
      phone: '819 555-0112',
      website: 'www.lacbleu.example',
    },
  ),
  createCardSample(
    [
      'Jürgen Müller',
      'Geschäftsführer',
      'Müller Reisemobile GmbH',
      '80331 München',
      'Telefon +49 89 5550 1230',
      'Telefax +49 89 5550 1239',
      'Mobil +49 171 5550 123',
      'info@mueller.example',
    ],
    {
      name: 'Jürgen Müller',
      company: 'Müller Reisemobile GmbH',
      phone: '+49 171 5550 123',
      email: 'info@mueller.example',
    },
  ),
  createCardSample(
    [
      'Pieter van der Berg',
      'Fleet Manager',
      'Outback Campers Pty Ltd',
      'Ph (08) 5550 1234',
      'pieter@outback.example',
    ],
    {
      name: 'Pieter van der Berg',
      company: 'Outback Campers Pty Ltd',
      phone: '(08) 5550 1234',
      email: 'pieter@outback.example',
    },
  ),
  createCardSample(
    ['Gilles et Chantal Bélanger', 'Snowbirds du Québec', '418-555-0166', 'gcbelanger@example.com'],
    { name: 'Gilles et Chantal Bélanger', phone: '418-555-0166', email: 'gcbelanger@example.com' },
  ),
  createCardSample(
    [
      'Okanagan Trailer Supply Ltd.',
      'Siobhán Ng',
      'Parts Manager',
      'Kelowna, BC V1Y 6N6',
      'Tel/Fax: 250-555-0182',
    ],
    { name: 'Siobhán Ng', company: 'Okanagan Trailer Supply Ltd.', phone: '250-555-0182' },
  ),
];
