import type { SetlistSeed } from '../types';

export const SETLISTS: SetlistSeed[] = [
  {
    artistName: 'Paper Harbor',
    dayOffset: 0,
    songTitles: ['Harbor Lights', 'Slow Ferry', 'Salt on the Window', 'Second Crossing', 'Gulls'],
    encoreTitles: ['Pier Nine', 'Last Boat Home'],
  },
  {
    artistName: 'Tin Lantern',
    dayOffset: -1,
    songTitles: [
      'Light It',
      'Bad Wick',
      'Rattle',
      'Barred Again',
      'Moth',
      'Two-Chord Alibi',
      'Tess Says Go',
    ],
    encoreTitles: ['One More', 'Put It Out'],
  },
  {
    artistName: 'Velvet Static',
    dayOffset: -3,
    songTitles: [
      'Warm-Up',
      'Vertical Hold',
      'Afterimage',
      'Ghosting',
      'Soft Focus',
      'Snow on Channel Three',
      'White Dot',
    ],
    encoreTitles: ['Closedown'],
  },
  {
    artistName: 'Marzipan Ghost',
    dayOffset: -3,
    songTitles: ['Almond', 'Soft Crack', 'Spun', 'Fondant Shroud', 'Aftertaste'],
    encoreTitles: [],
  },
  {
    artistName: 'Glass Orchard',
    dayOffset: -4,
    songTitles: [
      'Ballroom',
      'Grain Store',
      'Waiting Room',
      'Turbine Hall',
      'Chapel of Rest',
      'Greenhouse',
      'Your Old Kitchen',
    ],
    encoreTitles: ['Windfall'],
  },
  {
    artistName: 'Cold Porch',
    dayOffset: -11,
    songTitles: [
      'Transfer',
      'Request Stop',
      'Sandbags',
      'Back Seat Heater',
      'It’s Late',
      'Lost Property',
      'End of the Line',
    ],
    encoreTitles: ['High Water Mark', 'Walking from Here'],
  },
];

export const MUSIC_VIDEO_TITLES = [
  'Harbor Lights',
  'Second Crossing',
  'Pier Nine',
  'Barred Again',
  'Afterimage',
  'Vertical Hold',
  'Spun',
  'Turbine Hall',
  'Request Stop',
];

/** Lines by song title. An empty line separates verses. */
export const LYRICS: Record<string, string[]> = {
  'Harbor Lights': [
    'Green on the left of us, red on the right',
    'You count them out loud like you do every night',
    'The town is a rumor, the rail’s wet and cold',
    'And I have your ticket, and nothing to hold',
    '',
    'Leave them on, leave them on',
    'Somebody’s always not quite gone',
  ],
  'Slow Ferry': [
    'We took the slow one on purpose',
    'Watched the cranes go small',
    'You said the water keeps a ledger',
    'I said it keeps it all',
  ],
  Gulls: [
    'They follow anything that’s leaving',
    'They think that every boat is bread',
    'I used to laugh at them for hoping',
    'Now I save my crusts instead',
  ],
  'Barred Again': [
    'My picture’s up behind the till',
    'It’s not my better side',
    'I only came to get my coat',
    'And maybe get a ride',
  ],
  Afterimage: [
    'I looked at you too long',
    'Now you’re on every wall',
    'Violet where the gold was',
    'Not really there at all',
  ],
  Almond: [
    'Bitter in the middle',
    'Sugar to the touch',
    'You said you’d only haunt me',
    'A little, not too much',
  ],
  'Request Stop': [
    'It won’t stop unless you ask it',
    'That’s the only rule I know',
    'I rode past your street for seven years',
    'With my hand too proud to show',
    '',
    'So ring the bell, ring the bell',
    'It’s a long walk back from doing well',
  ],
};
