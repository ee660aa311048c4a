import { accountRoutes } from './accountRoutes';
import { careTeamRoutes } from './careTeamRoutes';
import { diagnosisRoutes } from './diagnosisRoutes';
import { drugRoutes } from './drugRoutes';
import { researchRoutes } from './researchRoutes';
import { placeRoutes } from './placeRoutes';
import { productRoutes } from './productRoutes';
import { recipeRoutes } from './recipeRoutes';
import { restoreRoutes } from './restoreRoutes';
import type { Route } from './routing';
import { syncRoutes } from './syncRoutes';
import { transferRoutes } from './transferRoutes';

export const ROUTES: readonly Route[] = [
  ...accountRoutes,
  ...careTeamRoutes,
  ...diagnosisRoutes,
  ...drugRoutes,
  ...researchRoutes,
  ...placeRoutes,
  ...productRoutes,
  ...recipeRoutes,
  ...restoreRoutes,
  ...syncRoutes,
  ...transferRoutes,
];
