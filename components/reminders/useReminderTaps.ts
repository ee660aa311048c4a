import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { openDoses } from '@/components/medications/medicationRoutes';
import { useHasOverlay } from '@/components/ui/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { getLastFiring } from '@/domain/reminders/reminderTriggers';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import type { ReminderPayload } from '@/types/reminders';

/**
 * Opens what a tapped reminder is about, in its profile. An open form saves to the active profile,
 * so the switch waits until every form and sheet has closed.
 */
export function useReminderTaps(): void {
  const { t } = useTranslation('medications');
  const { reminders: scheduler, getTime } = useServices();
  const { setActiveProfile } = useProfileActions();
  const activeProfileId = useActiveProfile().id;
  const profiles = useProfiles();
  const toast = useToast();
  const isOnTab = useSegments()[0] === '(tabs)';
  const hasOverlay = useHasOverlay();
  const pendingTap = useRef<ReminderPayload | null>(null);

  /** Returns false when the pending tap has to wait. */
  const openPendingTap = useEffectEvent((): boolean => {
    if (pendingTap.current === null) return true;
    const { profileId, section, trigger } = pendingTap.current;
    if (hasOverlay || (!isOnTab && profileId !== activeProfileId)) return false;
    pendingTap.current = null;

    if (profileId === undefined) router.navigate('/');
    else if (!profiles.some(({ id }) => id === profileId))
      toast.showInfo(t('reminders.lostProfile'));
    else {
      const occurrence = getLastFiring(trigger, getTime());
      void setActiveProfile(profileId).then(() =>
        section
          ? router.navigate({ pathname: '/health', params: { section } })
          : openDoses(occurrence),
      );
    }
    return true;
  });

  const handleTap = useEffectEvent((payload: ReminderPayload): void => {
    pendingTap.current = payload;
    if (!openPendingTap() && router.canDismiss()) router.dismissAll();
  });

  useEffect(() => scheduler.subscribeToTaps((payload) => handleTap(payload)), [scheduler]);
  useEffect(() => void openPendingTap(), [isOnTab, hasOverlay]);
}
