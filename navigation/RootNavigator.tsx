import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { FeedbackScreen } from '../screens/account/FeedbackScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { AlbumScreen } from '../screens/albums/AlbumScreen';
import { ArtistScreen } from '../screens/artists/ArtistScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { EditorFeedbackScreen } from '../screens/editor/EditorFeedbackScreen';
import { EditorHomeScreen } from '../screens/editor/EditorHomeScreen';
import { EditorListScreen } from '../screens/editor/EditorListScreen';
import { EditorFormScreen } from '../screens/editor/forms/EditorFormScreen';
import { TimetableImportScreen } from '../screens/editor/timetableImport/TimetableImportScreen';
import { AllStagesScreen } from '../screens/festivals/AllStagesScreen';
import { FestivalScreen } from '../screens/festivals/FestivalScreen';
import { FavoritesScreen } from '../screens/member/FavoritesScreen';
import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { NewsListScreen } from '../screens/news/NewsListScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { PerformanceScreen } from '../screens/performances/PerformanceScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SetlistScreen } from '../screens/setlists/SetlistScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TicketFormScreen } from '../screens/tickets/TicketFormScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import { MyTimetableScreen } from '../screens/timetable/MyTimetableScreen';
import { UpdatesScreen } from '../screens/updates/UpdatesScreen';
import { VenueScreen } from '../screens/venues/VenueScreen';
import type { RootStackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Venue" component={VenueScreen} />
      <Stack.Screen name="Performance" component={PerformanceScreen} />
      <Stack.Screen name="Setlist" component={SetlistScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="NewsList" component={NewsListScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Festival" component={FestivalScreen} />
      <Stack.Screen name="AllStages" component={AllStagesScreen} />
      <Stack.Screen name="MyTimetable" component={MyTimetableScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="TicketForm" component={TicketFormScreen} />
      <Stack.Screen name="Updates" component={UpdatesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="EditorHome" component={EditorHomeScreen} />
      <Stack.Screen name="EditorList" component={EditorListScreen} />
      <Stack.Screen name="EditorForm" component={EditorFormScreen} />
      <Stack.Screen name="EditorFeedback" component={EditorFeedbackScreen} />
      <Stack.Screen name="TimetableImport" component={TimetableImportScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
