import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useMealSlotParams } from '@/hooks/useMealSlotParams';

import { QuickAddEditor } from './QuickAddEditor';

/** `name` prefills the entry's name. */
export function QuickAddScreen(): ReactElement {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return <QuickAddEditor name={name} slot={useMealSlotParams()} />;
}
