import { accountRoutes } from './accounts/routes.ts';
import { albumRoutes } from './albums/routes.ts';
import { artistRoutes } from './artists/routes.ts';
import { deviceRoutes } from './devices/routes.ts';
import { editorRoutes } from './editor/routes.ts';
import { favoriteRoutes } from './favorites/routes.ts';
import { feedbackRoutes } from './feedback/routes.ts';
import { festivalRoutes } from './festivals/routes.ts';
import { healthRoutes } from './health/routes.ts';
import type { Route } from './http/defineRoute.ts';
import { identityRoutes } from './identities/routes.ts';
import { imageRoutes } from './images/routes.ts';
import { newsRoutes } from './news/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { passwordResetRoutes } from './passwordResets/routes.ts';
import { performanceRoutes } from './performances/routes.ts';
import { pickRoutes } from './picks/routes.ts';
import { searchRoutes } from './search/routes.ts';
import { setlistRoutes } from './setlists/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { ticketRoutes } from './tickets/routes.ts';
import { timetableImportRoutes } from './timetableImport/routes.ts';
import { venueRoutes } from './venues/routes.ts';

export const routes: Route[] = [
  ...syncRoutes,
  ...albumRoutes,
  ...artistRoutes,
  ...venueRoutes,
  ...performanceRoutes,
  ...festivalRoutes,
  ...setlistRoutes,
  ...newsRoutes,
  ...searchRoutes,
  ...imageRoutes,
  ...healthRoutes,
  ...accountRoutes,
  ...identityRoutes,
  ...passwordResetRoutes,
  ...favoriteRoutes,
  ...pickRoutes,
  ...ticketRoutes,
  ...feedbackRoutes,
  ...deviceRoutes,
  ...notificationRoutes,
  ...timetableImportRoutes,
  ...editorRoutes,
];
