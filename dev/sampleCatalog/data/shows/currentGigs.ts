import type { ShowRow } from '../../types';

/** Today and the six days after it. */
export const CURRENT_GIGS: ShowRow[] = [
  [0, '19:30', 'Club Meridian', ['Paper Harbor', 'Juniper Radio'], '$18 · $22 at the door', 6],
  [
    0,
    '20:30',
    'Northside Social',
    ['Tin Lantern', 'Dial Tone Saints'],
    '$14',
    30,
    { status: 'cancelled' },
  ],
  [
    0,
    '21:00',
    'Lantern Basement',
    ['Wasp Hotel', 'Overdue Atlas', 'Forklift Ballet', 'Pocket Planetarium'],
    '$10',
    50,
    { title: 'Four New Bands' },
  ],
  [0, '23:30', 'Club Meridian', ['Night Swim Club'], '$8', 39, { title: 'Night Swim Club DJ set' }],
  [1, '20:00', 'Lantern Basement', ['Moss & Marrow', 'Tobias Quillfeather'], '$15', 4],
  [
    2,
    '18:30',
    'Northside Social',
    ['Night Swim Club', 'Mira Voltaine'],
    '$16',
    9,
    { title: 'Night Swim Club: album launch', status: 'changed' },
  ],
  [
    4,
    '19:00',
    'Club Meridian',
    ['Juniper Radio', 'Low Tide Choir'],
    '$16',
    47,
    { title: 'Juniper Radio, Low Tide Choir' },
  ],
  [5, '21:00', 'The Signal Box', ['Rent Strike Picnic', 'Wasp Hotel'], '$9', 8],
  [6, '19:30', 'Rowing Club Annex', ['푸른바다밴드', 'Yoru no Kippu'], '$14', 33],
  [6, '21:30', 'Café Öresund', ['Nadia Okoro Quartet'], null, null],
];
