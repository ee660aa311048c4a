import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Text } from '@/components/ui';
import type { Anomaly, AnomalyCheck } from '@/domain/plausibility/anomaly';
import { formatAnomaly } from '@/domain/plausibility/anomalyFormatter';
import { useFormat } from '@/hooks/useFormat';

export interface PlausibilityCheck {
  /** Resolves to true at once if no check found an anomaly, and otherwise to the user's answer. */
  confirmPlausible(checks: readonly AnomalyCheck[]): Promise<boolean>;
  /** The form renders this. */
  plausibilityDialog: ReactElement;
}

/** Asks about anomalies before a save. The safe answer, going back, is the prominent one. */
export function usePlausibilityCheck(): PlausibilityCheck {
  const { t, i18n } = useTranslation('plausibility');
  const format = useFormat();
  const [anomalies, setAnomalies] = useState<Anomaly[]>([]);
  const resolveAnswer = useRef<((isConfirmed: boolean) => void) | null>(null);

  function confirmPlausible(checks: readonly AnomalyCheck[]): Promise<boolean> {
    // A second submit, from a double tap, must not save behind the open question.
    if (resolveAnswer.current) return Promise.resolve(false);
    const foundAnomalies = checks.filter((check) => check !== null);
    if (foundAnomalies.length === 0) return Promise.resolve(true);
    setAnomalies(foundAnomalies);
    return new Promise((resolve) => {
      resolveAnswer.current = resolve;
    });
  }

  function submitAnswer(isConfirmed: boolean): void {
    resolveAnswer.current?.(isConfirmed);
    resolveAnswer.current = null;
    setAnomalies([]);
  }

  const messages = new Set(anomalies.map((anomaly) => formatAnomaly(anomaly, format, i18n)));
  const plausibilityDialog = (
    <ConfirmDialog
      isVisible={anomalies.length > 0}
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
