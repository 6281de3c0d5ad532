import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { DEEP_LINK_PREFIX } from '../domain/deepLinks';
import type { RootStackParams } from './routeParams';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: [DEEP_LINK_PREFIX],
  // The default drops a launch link that takes more than 150 ms to arrive.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Calendar: 'calendar',
          Festivals: 'festivals',
          Albums: 'albums',
          You: 'you',
        },
      },
      Album: 'albums/:albumId',
      Artist: 'artists/:artistId',
      Venue: 'venues/:venueId',
      Performance: 'performances/:performanceId',
      Setlist: 'performances/:performanceId/setlist',
      Search: 'search',
      NewsList: 'news',
      NewsDetail: 'news/:newsId',
      Browser: 'browser',
      Festival: 'festivals/:festivalId',
      AllStages: 'festivals/:festivalId/stages',
      MyTimetable: 'timetable',
      Reminders: 'reminders',
      Favorites: 'favorites',
      Tickets: 'tickets',
      TicketForm: 'tickets/form',
      Updates: 'updates',
      Settings: 'settings',
      Feedback: 'feedback',
      DeleteAccount: 'settings/delete-account',
      Share: 'share/:subjectType/:subjectId',
      EditorHome: 'editor',
      EditorFeedback: 'editor/feedback',
      EditorList: 'editor/:entityType',
      EditorForm: 'editor/:entityType/form',
      TimetableImport: 'editor/festival/:festivalId/import',
      NotFound: '*',
    },
  },
};
