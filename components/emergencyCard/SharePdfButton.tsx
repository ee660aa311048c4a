import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { createFileName } from '@/domain/documents/fileName';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import type { DocumentKey } from '@/types/documents';

interface SharePdfButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Names the file and the share sheet. */
  title: string;
  renderHtml(): string;
}

export function SharePdfButton({
  title,
  renderHtml,
  ...buttonProps
}: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { documents } = useServices();
  const { id: profileId, displayName } = useActiveProfile();
  const toast = useToast();

  async function sharePdf(): Promise<void> {
    const key: DocumentKey = { profileId, name: createFileName(displayName, title), type: 'pdf' };
    await documents.savePdf(key, renderHtml());
    await documents.shareDocument(key, title);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: sharePdf,
    onError: () => toast.showError(t('card.shareFailed')),
  });

  return (
    <Button
      variant="tinted"
      icon="share-outline"
      {...buttonProps}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
