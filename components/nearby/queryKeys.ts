/** Every key starts with `all`, so one call refreshes the whole section. */
export const NEARBY_QUERY_KEYS = {
  all: ['places'],
  permission: ['places', 'permission'],
  nearby: ['places', 'nearby'],
  city: ['places', 'city'],
  suggestions: ['places', 'suggestions'],
} as const;
