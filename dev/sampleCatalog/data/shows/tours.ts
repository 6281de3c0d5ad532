import type { ShowRow } from '../../types';

export const TOUR_DATES: ShowRow[] = [
  [-3, '20:00', 'Millrace Theater', ['Velvet Static', 'Marzipan Ghost'], '$24', 10],
  [0, '20:00', 'The Boiler Hall', ['Velvet Static', 'Marzipan Ghost'], '$24', 10],
  [7, '20:00', 'Old Tram Depot', ['Velvet Static', 'Marzipan Ghost'], '$24', 10],
  [12, '20:00', 'Lantern Basement', ['Velvet Static', 'Slow Comet'], '$24', 10],

  [-20, '19:30', 'Northside Social', ['Cold Porch', 'Two Dog Weather'], '$20', 52],
  [-16, '19:30', 'Rowing Club Annex', ['Cold Porch', 'Two Dog Weather'], '$20', 52],
  [-11, '19:30', 'Millrace Theater', ['Cold Porch', 'Barley Moon Motel'], '$22', 52],

  [14, '19:30', 'St. Brannock’s Chapel', ['Paper Harbor', 'Ada Fern'], '$22', 1],
  [18, '19:30', 'Millrace Theater', ['Paper Harbor', 'Ada Fern'], '$22', 1],
  [30, '20:00', 'The Boiler Hall', ['Paper Harbor', 'Yoru no Kippu'], '$24', 1],

  [59, '20:30', 'The Signal Box', ['Concrete Lido', 'Ministry of Stairs'], '$19', 43],
  [62, '20:30', 'Lantern Basement', ['Concrete Lido', 'Ministry of Stairs'], '$19', 43],
  [66, '20:30', 'Club Meridian', ['Concrete Lido', 'Forklift Ballet'], '$19', 43],
  [70, '20:00', 'The Boiler Hall', ['Concrete Lido', 'Forklift Ballet'], '$22', 43],
];
