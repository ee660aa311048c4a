import { type DayLayout, getDayLayout } from '@/domain/profiles/dayLayout';

import { useDietSettings } from './useDietSettings';
import { useActiveProfile } from './useProfiles';
import { useToday } from './useToday';

export function useDayLayout(): DayLayout {
  return getDayLayout(useDietSettings().dayLayout, useActiveProfile().birthDate, useToday());
}
