import type { Permissions } from '@/domain/careTeam/permissions';
import type { EntityName } from '@/types/records';

type RouteRule = (permissions: Permissions) => boolean;

const allowAll: RouteRule = () => true;
const requireWrite =
  (entity: EntityName): RouteRule =>
  ({ canWrite }) =>
    canWrite(entity);

/** By the route's name in app/. An unlisted route needs `view_history`, which a sitter lacks. */
const ROUTE_RULES: Record<string, RouteRule> = {
  '+not-found': allowAll,
  'add-profile': allowAll,
  'care-team': allowAll,
  discover: allowAll,
  'emergency-card': allowAll,
  'emergency-plan': requireWrite('emergency_plan'),
  'food/breastfeed': requireWrite('breastfeed'),
  'food/portion': allowAll,
  'food/quick': requireWrite('food_log'),
  'food/search': allowAll,
  'formula/[id]': allowAll,
  health: allowAll,
  index: allowAll,
  'medications/[id]': allowAll,
  'medications/doses': allowAll,
  'nearby/suggest': allowAll,
  profiles: allowAll,
  'recipes/[id]': allowAll,
  'recipes/log': requireWrite('food_log'),
  research: ({ can }) => can('view_research'),
  'settings/about': allowAll,
  'settings/appearance': allowAll,
  'settings/error-log': allowAll,
  'settings/import': requireWrite('import_part'),
  'settings/index': allowAll,
  'settings/notices': allowAll,
  'settings/phones': allowAll,
  'settings/profile': requireWrite('profile'),
  'settings/reminders': allowAll,
  'settings/units': allowAll,
  'settings/your-data': allowAll,
  'sick-day/check-in': requireWrite('check_in'),
  'sick-day/index': allowAll,
  symptom: requireWrite('symptom_entry'),
};

export function canOpenRoute(permissions: Permissions, routeName: string): boolean {
  const rule = ROUTE_RULES[routeName] ?? ROUTE_RULES[`${routeName}/index`];
  return rule ? rule(permissions) : permissions.can('view_history');
}
