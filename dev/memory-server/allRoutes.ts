import type { Route } from './defineRoute';
import { routes as areasRoutes } from './routes/areas';
import { routes as authRoutes } from './routes/auth';
import { routes as communityRoutes } from './routes/community';
import { routes as favouritesRoutes } from './routes/favourites';
import { routes as guidesRoutes } from './routes/guides';
import { routes as healthRoutes } from './routes/health';
import { routes as mediaRoutes } from './routes/media';
import { routes as moderationRoutes } from './routes/moderation';
import { routes as placesRoutes } from './routes/places';
import { routes as profileRoutes } from './routes/profile';
import { routes as reviewsRoutes } from './routes/reviews';
import { routes as statisticsRoutes } from './routes/statistics';
import { routes as tilesRoutes } from './routes/tiles';
import { routes as weatherRoutes } from './routes/weather';

export const allRoutes: Route[] = [
  ...areasRoutes,
  ...authRoutes,
  ...communityRoutes,
  ...favouritesRoutes,
  ...guidesRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...placesRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...statisticsRoutes,
  ...tilesRoutes,
  ...weatherRoutes,
];
