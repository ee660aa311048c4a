import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Text } from '@/components/ui';
import type { Slip, SlipCheck } from '@/domain/plausibility/slip';
import { formatSlip } from '@/domain/plausibility/slipFormatter';
import { useFormat } from '@/hooks/useFormat';

export interface PlausibilityCheck {
  /** Resolves to true at once if no check found a slip, and otherwise to the user's answer. */
  confirmPlausible(checks: readonly SlipCheck[]): Promise<boolean>;
  /** The form renders this. */
  plausibilityDialog: ReactElement;
}

/** Asks about likely slips before a save. The safe answer, going back, is the prominent one. */
export function usePlausibilityCheck(): PlausibilityCheck {
  const { t, i18n } = useTranslation('plausibility');
  const format = useFormat();
  const [slips, setSlips] = useState<Slip[]>([]);
  const resolveAnswer = useRef<((isConfirmed: boolean) => void) | null>(null);

  function confirmPlausible(checks: readonly SlipCheck[]): Promise<boolean> {
    // A second submit, from a double tap, must not save behind the open question.
    if (resolveAnswer.current) return Promise.resolve(false);
    const foundSlips = checks.filter((check) => check !== null);
    if (foundSlips.length === 0) return Promise.resolve(true);
    setSlips(foundSlips);
    return new Promise((resolve) => {
      resolveAnswer.current = resolve;
    });
  }

  function submitAnswer(isConfirmed: boolean): void {
    resolveAnswer.current?.(isConfirmed);
    resolveAnswer.current = null;
    setSlips([]);
  }

  const messages = new Set(slips.map((slip) => formatSlip(slip, format, i18n)));
  const plausibilityDialog = (
    <ConfirmDialog
      isVisible={slips.length > 0}
      isCancelPreferred
      title={t('title')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => submitAnswer(true)}
      onCancel={() => submitAnswer(false)}
    >
      {[...messages].map((message) => (
        <Text key={message} color="muted">
          {message}
        </Text>
      ))}
    </ConfirmDialog>
  );

  return { confirmPlausible, plausibilityDialog };
}
