import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createFileName } from '@/domain/documents/fileName';
import { renderCardDocument } from '@/domain/emergencyCard/cardDocument';
import type { EmergencyCard } from '@/domain/emergencyCard/emergencyCard';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import type { DocumentKey } from '@/types/documents';

export function ShareCardButton({ card }: { card: EmergencyCard }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { documents } = useServices();
  const profileId = useActiveProfile().id;
  const toast = useToast();

  async function shareCard(): Promise<void> {
    const title = t('card.title');
    const key: DocumentKey = { profileId, name: createFileName(card.name, title), type: 'pdf' };
    await documents.savePdf(key, renderCardDocument(card, t));
    await documents.shareDocument(key, title);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareCard,
    onError: () => toast.showError(t('card.shareFailed')),
  });

  return (
    <Button
      variant="tinted"
      icon="share-outline"
      label={t('card.share')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
