import type { AlbumSeed } from '../../types';

export const UPCOMING_ALBUMS: AlbumSeed[] = [
  {
    title: 'Paid in Full, With Thanks',
    artistName: 'Honey Ledger',
    dayOffset: 75,
    releaseType: 'album',
    recordLabel: 'Upstairs Sound',
    coverNumber: 67,
    description: 'Sequenced but not yet announced: seven songs about settling up.',
    trackList:
      'Final Notice 2:45 | Keep the Change 3:59 | Co-Signer 3:11 | Clean Slate 3:15 | What I Kept 4:22 | Receipts 3:26 | With Thanks 4:01',
    isDraft: true,
  },
  {
    title: 'Deep End Closed',
    artistName: 'Concrete Lido',
    dayOffset: 58,
    releaseType: 'album',
    recordLabel: 'Damp Basement',
    coverNumber: 43,
    description: 'A concept album about a swimming pool that the council never finished.',
    trackList:
      'Planning Permission 4:23 | No Diving 4:30 | Aggregate 3:11 | Public Consultation 4:03 | Lane Rope 4:40 | Verruca 2:54 | The Ribbon Cutting 4:08 | Drained 3:03',
  },
  {
    title: 'Let the Record Show',
    artistName: 'Ada Fern',
    dayOffset: 41,
    releaseType: 'album',
    recordLabel: 'Towpath Records',
    coverNumber: 12,
    description:
      'Her first album with a band, who were asked to play as if someone were asleep next door.',
    trackList:
      'State Your Name 3:58 | Hearsay 3:02 | Short Recess 4:46 | Exhibit B 2:55 | Strike That 4:21 | The Witness Is Excused 2:55 | Read It Back 4:48 | All Rise 3:22',
  },
  {
    title: 'Marea Alta',
    artistName: 'Sonora Muelle Nueve',
    dayOffset: 27,
    releaseType: 'ep',
    recordLabel: 'Self-released',
    coverNumber: 58,
    description: 'Four dance-floor staples, finally on record.',
    trackList:
      'Cumbia del Hielo 3:56 | La Sirena del Mercado 3:24 | Cuatro de la Mañana 4:16 | Marea Alta 3:04',
  },
  {
    title: 'No Vacancies',
    artistName: 'Wasp Hotel',
    dayOffset: 16,
    releaseType: 'ep',
    recordLabel: 'Self-released',
    coverNumber: null,
    description: 'Written during exams and recorded the day after the last one.',
    trackList:
      'Check In 1:10 | Jam Jar 1:38 | Detention Forever 1:15 | Sting Operation 1:54 | Check Out 2:22',
  },
  {
    title: 'What the Valley Kept',
    artistName: 'Moss & Marrow',
    dayOffset: 9,
    releaseType: 'album',
    recordLabel: 'Kitchen Table',
    coverNumber: 68,
    description: 'Ballads gathered from nine singers, the youngest of them eighty-one.',
    trackList:
      'The Miller’s Second Wife 3:05 | Cold Well 4:01 | Mrs. Aldous’s Song 4:21 | Hush the Dogs 3:51 | Three Crows 4:28 | Bone Button 4:26 | Down by the Weir 3:03 | Sleep, If You Can 4:07',
  },
  {
    title: 'After Closing',
    artistName: 'Night Swim Club',
    dayOffset: 2,
    releaseType: 'album',
    recordLabel: 'Substation',
    coverNumber: 61,
    description:
      'The long-promised debut: a whole night at the pool, from climbing the fence to drying off.',
    trackList:
      'Over the Fence 3:18 | Chlorine 2:48 | Underwater Lights 3:10 | Hold Your Breath 4:39 | Lifeguard Off Duty 3:41 | Shallow End 3:36 | Goosebumps 3:48 | Towel Around Your Shoulders 3:28 | Wet Footprints 3:56',
  },
];
