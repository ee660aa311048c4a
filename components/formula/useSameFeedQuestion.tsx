import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import { ConfirmDialog } from '@/components/ui';
import type { FoodLog } from '@/types/records';

import { useFeedFormat } from './useFeedFormat';

type Answer = 'same' | 'different' | 'cancel';

interface SameFeedQuestion {
  /** Asks whether `log`, which answers no scheduled feed, is the feed being marked. */
  askIsSameFeed(log: FoodLog): Promise<Answer>;
  sameFeedDialog: ReactElement | null;
}

export function useSameFeedQuestion(): SameFeedQuestion {
  const { t } = useTranslation('formula');
  const { formatAmount } = useFeedFormat();
  const { formatMoment } = useMedicationFormat();
  const [pending, setPending] = useState<{ log: FoodLog; respond(answer: Answer): void } | null>(
    null,
  );

  function renderDialog({ log, respond }: NonNullable<typeof pending>): ReactElement {
    return (
      <ConfirmDialog
        title={t('sameFeed.title')}
        message={t('sameFeed.message', {
          name: log.snapshot.name,
          amount: formatAmount(log),
          moment: formatMoment({ date: log.localDate, time: log.localTime ?? '' }),
        })}
        confirmLabel={t('sameFeed.same')}
        onConfirm={() => respond('same')}
        onCancel={() => respond('cancel')}
        alternative={{ label: t('sameFeed.different'), onPress: () => respond('different') }}
      />
    );
  }

  return {
    async askIsSameFeed(log) {
      const answer = await new Promise<Answer>((respond) => setPending({ log, respond }));
      setPending(null);
      return answer;
    },
    sameFeedDialog: pending && renderDialog(pending),
  };
}
