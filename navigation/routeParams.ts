import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntityType } from '../services/api/types';

// Params hold ids, never entities. Any of them can come from a link, so screens check them.

type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

export type TabParams = ParamList<{
  Home: undefined;
  Calendar: { date?: string } | undefined;
  Festivals: undefined;
  Albums: undefined;
  You: undefined;
}>;

export type RootStackParams = ParamList<{
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Album: { albumId: string };
  Artist: { artistId: string };
  Venue: { venueId: string };
  Performance: { performanceId: string };
  Setlist: { performanceId: string; artistId?: string };
  Search: undefined;
  NewsList: undefined;
  NewsDetail: { newsId: string };
  Browser: { url: string };
  Festival: { festivalId: string; date?: string; stage?: string };
  AllStages: { festivalId: string; date?: string };
  MyTimetable: { festivalId?: string; date?: string } | undefined;
  Reminders: undefined;
  Favorites: undefined;
  Tickets: undefined;
  TicketForm: { ticketId?: string; performanceId?: string } | undefined;
  Updates: undefined;
  Settings: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
  /** `subjectId` is the performance's id for a setlist, and the festival's for a timetable. */
  Share: {
    subjectType: 'artist' | 'performance' | 'setlist' | 'festival' | 'album' | 'timetable';
    subjectId: string;
    artistId?: string;
    date?: string;
  };
  EditorHome: undefined;
  EditorList: { entityType: EntityType };
  EditorForm: { entityType: EntityType; entityId?: string; duplicateOfId?: string };
  EditorFeedback: undefined;
  TimetableImport: { festivalId: string };
  NotFound: undefined;
}>;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
