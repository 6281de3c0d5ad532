/** Identifies an artist's slot, and through it the performance. */
export type SlotKey = [artistName: string, dayOffset: number];

export const FAVORITE_ARTIST_NAMES = [
  'Honey Ledger',
  'Moss & Marrow',
  '푸른바다밴드',
  'Juniper Radio',
  'Night Swim Club',
  'Paper Harbor',
];

export const FAVORITE_VENUE_NAMES = ['Lantern Basement', 'Club Meridian'];

export const FAVORITE_ALBUM_TITLES = ['Departures Board', 'Owed', 'After Closing', 'Slow Ferry'];

export const FAVORITE_SHOWS: SlotKey[] = [
  ['Glass Orchard', -4],
  ['Moss & Marrow', 1],
  ['Paper Harbor', 0],
];

export const PICKS: SlotKey[] = [
  ['Sørlandet Mail Boat', 0],
  ['푸른바다밴드', 0],
  ['Concrete Lido', 0],
  ['Gravel Pit Prom', 0],
  ['Moss & Marrow', 0],
  ['Halogen Pony', 0],
  ['Paper Harbor', 1],
  ['Velvet Static', 1],
  ['Night Swim Club', 1],
];

export const TICKETS: { show: SlotKey; seatText: string; bookingNo: string; note?: string }[] = [
  { show: ['Cold Porch', -11], seatText: 'Row F, 9', bookingNo: 'MT-55102' },
  {
    show: ['Paper Harbor', 0],
    seatText: 'Standing',
    bookingNo: 'CM-20418',
    note: 'Two tickets, under my name at the door.',
  },
  { show: ['Paper Harbor', 1], seatText: '3-day pass', bookingNo: 'LS-009214' },
  { show: ['Dry Dock Orchestra', 16], seatText: 'Row C, 12', bookingNo: 'MT-57731' },
];
