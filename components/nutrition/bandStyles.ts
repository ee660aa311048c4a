import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { type Band, isUndetermined, type TargetStatus } from '@/domain/nutrition/targetStatus';

export interface BandStyle {
  tone: Tone;
  icon?: IconName;
}

export const BAND_STYLES: Record<Band, BandStyle> = {
  within: { tone: 'success', icon: 'checkmark-circle' },
  near: { tone: 'warning', icon: 'alert-circle' },
  over: { tone: 'danger', icon: 'arrow-up-circle' },
  toGo: { tone: 'info' },
  reached: { tone: 'info', icon: 'checkmark-circle' },
};

/** A total that hides an unknown value never looks safely green. */
export function getStatusStyle(status: TargetStatus): BandStyle {
  if (isUndetermined(status)) return { tone: 'warning', icon: 'help-circle' };
  return BAND_STYLES[status.band];
}
