import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Column, IconCircle, ListRow, SectionHeader } from '@/components/ui';
import {
  type Consent,
  type ConsentChange,
  getActivationChange,
  getCategoryChange,
  getSharedCategories,
} from '@/domain/research/consent';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useApi } from '@/hooks/useSession';

import { CategorySwitches } from './CategorySwitches';
import { ChangeDialog } from './ChangeDialog';
import { ConsentSheet } from './ConsentSheet';
import { PreviewSheet } from './PreviewSheet';
import { getPreviewQuery } from './researchApi';
import { StatusCard } from './StatusCard';
import { useConsentChange } from './useConsentChange';

type UnconfirmedChange = Exclude<ConsentChange, { kind: 'addCategory' }>;

export function ConsentControls({ consent }: { consent: Consent }): ReactElement {
  const { t } = useTranslation('research');
  const profileId = useActiveProfile().id;
  const canManage = usePermissions().can('manage_research');
  const previewQuery = useQuery({ ...getPreviewQuery(useApi(), profileId), enabled: canManage });
  const { mutate, isPending } = useConsentChange(profileId);
  const [unconfirmedChange, setUnconfirmedChange] = useState<UnconfirmedChange | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const sharedCategories = getSharedCategories(consent);
  const isDisabled = !canManage || isPending;

  function closeConfirmation(): void {
    setUnconfirmedChange(null);
  }

  function applyChange(change: ConsentChange): void {
    mutate(change, { onSuccess: closeConfirmation });
  }

  function requestChange(change: ConsentChange): void {
    if (change.kind === 'addCategory') applyChange(change);
    else setUnconfirmedChange(change);
  }

  return (
    <>
      {!canManage && <Banner icon="lock-closed" message={t('ownerOnly')} />}
      <StatusCard
        consent={consent}
        isDisabled={isDisabled}
        onToggle={(isOn) =>
          requestChange(isOn ? getActivationChange(consent) : { kind: 'withdraw' })
        }
      />
      <Column>
        <SectionHeader title={t('categoriesTitle')} />
        <CategorySwitches
          selectedCategories={sharedCategories}
          previews={previewQuery.data}
          isDisabled={isDisabled}
          onChange={(category) => requestChange(getCategoryChange(consent, category))}
        />
      </Column>
      {canManage && (
        <Card isFlush>
          <ListRow
            title={t('preview.open')}
            subtitle={t('preview.openHint')}
            leading={<IconCircle icon="eye-outline" tone="info" size={36} />}
            hasChevron
            isTransparent
            onPress={() => setIsPreviewOpen(true)}
          />
        </Card>
      )}
      {canManage && consent.status === 'active' && (
        <Button
          label={t('withdraw.action')}
          variant="secondary"
          isDisabled={isPending}
          onPress={() => requestChange({ kind: 'withdraw' })}
        />
      )}
      {canManage && (consent.status === 'active' || consent.contributedCount > 0) && (
        <Button
          label={t('deleteData.action')}
          variant="secondary"
          tone="danger"
          isDisabled={isPending}
          onPress={() => requestChange({ kind: 'deleteData' })}
        />
      )}
      {unconfirmedChange?.kind === 'consent' && (
        <ConsentSheet
          consent={consent}
          initialCategories={unconfirmedChange.categories}
          previews={previewQuery.data}
          isSaving={isPending}
          onAgree={(categories) => applyChange({ kind: 'consent', categories })}
          onClose={closeConfirmation}
        />
      )}
      {unconfirmedChange && unconfirmedChange.kind !== 'consent' && (
        <ChangeDialog
          change={unconfirmedChange}
          isSaving={isPending}
          onConfirm={() => applyChange(unconfirmedChange)}
          onCancel={closeConfirmation}
        />
      )}
      {isPreviewOpen && (
        <PreviewSheet
          query={previewQuery}
          sharedCategories={sharedCategories}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}
