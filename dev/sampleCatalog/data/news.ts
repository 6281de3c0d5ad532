import type { NewsSeed } from '../types';

export const NEWS: NewsSeed[] = [
  {
    title: 'Paper Harbor on making an album at sea',
    dayOffset: -1,
    summary: 'Eleven nights, one car deck and an engine that only plays B flat.',
    paragraphs: [
      'The plan was to record one song on the last crossing and be home by midnight. “Then we listened back and the boat was the best thing on it,” says Ines Carvalho. The band bought a monthly pass the next morning.',
      'The crew let them set up between the trucks, on the condition that everything could be packed away in four minutes. A deckhand, credited only as Rui, plays the chain on Second Crossing.',
      'They play Slow Ferry at Club Meridian on the night it comes out, with Juniper Radio opening, and then take it to Wexmouth and Kestrel Falls.',
    ],
    related: { artist: ['Paper Harbor'], album: ['Slow Ferry'], venue: ['Club Meridian'] },
  },
  {
    title: 'Low Sun adds a fourth stage',
    dayOffset: -2,
    summary: 'Fifteen more sets join the bill, and the Boathouse stays open past midnight.',
    paragraphs: [
      'The old rowing shed at the east end of Riverside Park has passed its inspection with a day to spare. It holds about three hundred people and will host the festival’s quietest afternoons and latest nights.',
      'DJ Persimmon Hour, Tram Fourteen and Fog Signal Office each close a night there. Allow ten minutes to walk from the River Stage, and more after dark, when the footbridge runs one way.',
      'Day tickets are still available. Bring a bottle: there are water taps beside every stage.',
    ],
    related: {
      festival: ['Low Sun Festival'],
      artist: ['Tram Fourteen', 'Fog Signal Office'],
      venue: ['Riverside Park'],
    },
  },
  {
    title: 'Night Swim Club move their launch earlier',
    dayOffset: -3,
    summary: 'The show now starts at 18:30 so that all ages can come.',
    paragraphs: [
      'After a week of messages from fans too young for a late license, Night Swim Club have moved the launch of After Closing forward by two hours.',
      'Tickets stay valid, and Northside Social will refund anyone who cannot make the new time. Mira Voltaine still opens. The band ask that you leave inflatables at home.',
    ],
    related: {
      performance: ['Night Swim Club: album launch'],
      artist: ['Night Swim Club'],
      album: ['After Closing'],
    },
  },
  {
    title: 'Two punk bands, one wall, one record',
    dayOffset: -6,
    summary: 'Rent Strike Picnic and Wasp Hotel learned each other’s songs without meaning to.',
    paragraphs: [
      'For a year the two bands rehearsed on the same evening in neighboring rooms and never met. Then Dee Kowalski caught herself humming a chorus that she had only ever heard through plaster.',
      'Shared Wall has one original and one cover from each. Neither band asked for the real words, so the covers are best guesses. They settle the matter at The Signal Box.',
    ],
    related: { album: ['Shared Wall'], artist: ['Rent Strike Picnic', 'Wasp Hotel'] },
  },
  {
    title: 'The Annex needs a roof',
    dayOffset: -8,
    summary: 'Four acts play for nothing to keep the rain off Wexmouth’s smallest stage.',
    paragraphs: [
      'Regulars know where the buckets go. But a survey has found that the roof of the Rowing Club Annex will not last another year, and the volunteers who run it need $14,000.',
      'Gravel Pit Prom, Kite Repair, Wasp Hotel and Ada Fern all played early shows there, and all said yes within the hour. Every dollar from the door goes to the repair.',
      'Shows carry on in the meantime. Stand to the left if it is raining.',
    ],
    related: {
      performance: ['Raise the Roof: a benefit for the Annex'],
      venue: ['Rowing Club Annex'],
    },
  },
  {
    title: 'Backyard Frequencies posts its set times',
    dayOffset: -10,
    summary: 'Twenty-eight acts on three stages, one of them below floor level.',
    paragraphs: [
      'Night Swim Club and Velvet Static headline this year’s two days at the Old Tram Depot. The first day leans electronic and the second belongs to guitars.',
      'The Inspection Pit returns with better ventilation and the same capacity of ninety, so arrive early for Tin Lantern. The Yard closes at dusk, out of respect for the actual backyards next door.',
    ],
    related: { festival: ['Backyard Frequencies'], venue: ['Old Tram Depot'] },
  },
  {
    title: 'Moss & Marrow announce What the Valley Kept',
    dayOffset: -14,
    summary: 'Eight ballads that had never been written down.',
    paragraphs: [
      'Edith Moss and Caleb Marrow spent two years visiting care homes with a tape recorder and a cake. Some songs arrived whole. One took three singers, who each remembered a different ending.',
      'The nine contributors share the writing credits and the royalties. Mrs. Aldous, ninety-six, has heard the record and considers it a little slow.',
    ],
    related: { artist: ['Moss & Marrow'], album: ['What the Valley Kept'] },
  },
  {
    title: 'Club Meridian turns twenty',
    dayOffset: -19,
    summary: 'Four bands who started on its stage come back for one night.',
    paragraphs: [
      'It opened in a former chandlery with a borrowed sound system and a six-month lease. Some four thousand shows later, the pillar is still in the way.',
      'Paper Harbor, Tin Lantern, Honey Ledger and Night Swim Club will each include a song from their first set there. The club is collecting old flyers and ticket stubs for the stairwell, and promises to give them back.',
    ],
    related: { performance: ['Club Meridian turns twenty'], venue: ['Club Meridian'] },
  },
  {
    title: 'A late train home from Wexmouth',
    dayOffset: -25,
    summary: 'A six-month trial means no more leaving before the encore.',
    paragraphs: [
      'The last train to Port Alder will leave at 00:20 instead of 22:50, after a petition that gathered three thousand names at merch tables.',
      'The railway says that the service stays if it averages eighty passengers. The Signal Box, which is directly under the platform, will ring a bell ten minutes before it goes.',
    ],
    related: { venue: ['The Signal Box', 'The Boiler Hall'] },
  },
  {
    title: 'Dark Sky Gathering returns to the quarry',
    dayOffset: -33,
    summary: 'Three nights, two stages and no white light after ten.',
    paragraphs: [
      'After a year off to let the grass recover, the Kestrel Falls campout is back. Red flashlights are handed out at the gate, and the astronomy society will have telescopes on the ridge.',
      'As usual, the lineup stays secret until shortly before the gates open. Set times will appear here as soon as they are announced.',
    ],
    related: { festival: ['Dark Sky Gathering'], venue: ['Quarry Field'] },
  },
  {
    title: 'Nine years of the late session',
    dayOffset: -47,
    summary: 'Nadia Okoro on the only rule at Café Öresund: everybody gets one tune.',
    paragraphs: [
      'She has accompanied a twelve-year-old trombonist, a ship’s captain and a man who turned out to be there about the gas meter. “He had a lovely voice,” she says.',
      'The quartet recorded three recent sessions for a live album. Entry is still free, and the list for sitting in is still kept on the back of a menu.',
    ],
    related: { artist: ['Nadia Okoro Quartet'], venue: ['Café Öresund'] },
  },
  {
    title: 'Free earplugs at every door',
    dayOffset: -72,
    summary: 'Venues in all three cities sign up to an idea from the loudest band among them.',
    paragraphs: [
      'Velvet Static have given away earplugs since their first show. Now the venues are joining in, with a jar at the door paid for by ten cents on each ticket.',
      '“We want you to still like us in thirty years,” says Maren Holt. Reusable pairs are sold at cost behind the bar.',
    ],
    related: { artist: ['Velvet Static'] },
  },
  {
    title: 'Honey Ledger finish their second album',
    dayOffset: -1,
    summary: 'Seven new songs, cut live above the furniture store.',
    paragraphs: [
      'The band went back to the same room and the same tape machine, and recorded after closing so that the showroom could serve as an echo chamber.',
      'Simone Adeyemi calls it “the first record’s apology”. Tour dates will follow.',
    ],
    related: { artist: ['Honey Ledger'] },
    isDraft: true,
  },
];
