import { accountRoutes } from './accountRoutes';
import { careTeamRoutes } from './careTeamRoutes';
import type { Route } from './routing';
import { syncRoutes } from './syncRoutes';

export const ROUTES: readonly Route[] = [...accountRoutes, ...careTeamRoutes, ...syncRoutes];
