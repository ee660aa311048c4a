import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card, IconButton, ListRow } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useLocalState } from '@/hooks/useLocalState';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import type { LocalStateDefinition } from '@/storage/localState';

interface SetupOfferProps extends Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> {
  /** Whether the offer is still open on this phone. */
  state: LocalStateDefinition<boolean>;
  dismissLabel: string;
  onOpen(): void;
}

export function createOfferState(name: string): LocalStateDefinition<boolean> {
  return { name, scope: 'profile', schema: z.boolean(), defaultValue: true };
}

/** An optional last step of setup. Today shows it on that day, until the first entry. */
export function SetupOffer({
  state,
  dismissLabel,
  onOpen,
  ...rowProps
}: SetupOfferProps): ReactElement | null {
  const [isOffered, updateIsOffered] = useLocalState(state, useActiveProfile().id);
  const today = useToday();
  const isSetupDay = useTargetSchedule().initialTargets.some(
    ({ isInitial, effectiveFrom }) => isInitial && effectiveFrom === today,
  );
  if (!isOffered || !isSetupDay) return null;

  return (
    <Card isFlush>
      <ListRow
        {...rowProps}
        onPress={onOpen}
        action={
          <IconButton
            icon="close"
            label={dismissLabel}
            onPress={() => updateIsOffered(() => false)}
          />
        }
      />
    </Card>
  );
}
