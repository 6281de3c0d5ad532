import type { FestivalSeed } from '../../types';

export const UPCOMING_FESTIVALS: FestivalSeed[] = [
  {
    name: 'Backyard Frequencies',
    venueName: 'Old Tram Depot',
    dayOffset: 22,
    dayCount: 2,
    priceText: '$32 · $55 for both days',
    posterNumber: 2,
    stages: ['Main Shed', 'The Yard', 'Inspection Pit'],
    timetables: [
      {
        'Main Shed': {
          '15:00-15:40': 'Neon Allotment',
          '17:00-17:45': 'Mira Voltaine',
          '19:00-19:50': 'Top Deck Poets',
          '21:00-22:15': 'Night Swim Club',
          '23:30-25:00': 'Tram Fourteen',
        },
        'The Yard': {
          '14:00-14:40': 'Laundry Day Parade',
          '15:45-16:30': 'Femi Larkspur',
          '17:30-18:15': '푸른바다밴드',
          '19:30-20:30': 'Brass Tax Refund',
        },
        'Inspection Pit': {
          '14:30-15:00': 'Pocket Planetarium',
          '16:15-16:55': 'Polite Machinery',
          '18:20-19:00': 'Footnote Kid',
          '20:15-21:05': 'Marzipan Ghost',
          '22:20-23:20': 'Small Hours',
        },
      },
      {
        'Main Shed': {
          '14:30-15:10': 'Overdue Atlas',
          '16:00-16:45': 'Ministry of Stairs',
          '17:45-18:30': 'Gravel Pit Prom',
          '19:30-20:20': 'Concrete Lido',
          '21:15-22:30': 'Velvet Static',
        },
        'The Yard': {
          '14:00-14:40': 'Two Dog Weather',
          '15:30-16:15': 'Blue Hour Bakery',
          '17:00-17:40': 'Lucía Montaraz',
          '18:45-19:45': 'Odile & the Tollkeepers',
        },
        'Inspection Pit': {
          '15:15-15:40': 'Wasp Hotel',
          '16:30-17:10': 'Carry the Seven',
          '18:00-18:40': 'Forklift Ballet',
          '19:15-19:50': 'Dial Tone Saints',
          '20:25-21:10': 'Tin Lantern',
        },
      },
    ],
  },
  {
    name: 'Dark Sky Gathering',
    venueName: 'Quarry Field',
    dayOffset: 43,
    dayCount: 3,
    priceText: '$80 with camping',
    posterNumber: 28,
    stages: ['Quarry Floor', 'The Dome'],
    timetables: [],
  },
];
