import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { createProductLabel } from '@/domain/products/productFood';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useApi } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { CustomFood, Schemas } from '@/types/records';

import { LabelFacts } from './LabelFacts';

const QUERY_KEY = ['productSuggestions'];

interface OfferSheetProps {
  offer: Schemas['ProductLabelInput'];
  onClose(): void;
}

function OfferSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const { t } = useTranslation('products');
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { data: suggestions } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => getData(api.GET('/products/suggestions', { signal })),
  });
  const pendingId = suggestions?.find(
    ({ name, brand }) => name === offer.name && brand === offer.brand,
  )?.id;

  // With an ID, withdraws that suggestion. Without one, sends `offer`.
  const { mutate, error, isPending } = useMutation({
    mutationFn: (suggestionId: string | null): Promise<unknown> =>
      suggestionId === null
        ? api.POST('/products/suggestions', { body: offer })
        : api.DELETE('/products/suggestions/{suggestionId}', {
            params: { path: { suggestionId } },
          }),
    onSuccess(_response, suggestionId) {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      toast.showSuccess(t(suggestionId === null ? 'offer.sent' : 'offer.withdrawn'));
      onClose();
    },
  });

  const footer = (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t(pendingId ? 'offer.resend' : 'offer.send')}
        isLoading={isPending}
        onPress={() => mutate(null)}
      />
      {pendingId !== undefined && (
        <Button
          variant="text"
          label={t('offer.withdraw')}
          isDisabled={isPending}
          onPress={() => mutate(pendingId)}
        />
      )}
    </>
  );
  return (
    <Sheet title={offer.name} subtitle={offer.brand ?? undefined} onClose={onClose} footer={footer}>
      {pendingId !== undefined && <Banner message={t('offer.pending')} />}
      <LabelFacts label={offer.label} servingLabel={offer.serving?.label} />
      <Text variant="label" weight="medium" color="muted">
        {t('offer.explanation')}
      </Text>
    </Sheet>
  );
}

/** Offers the saved label of `food` to the catalog. A mix has no label, and so no button. */
export function OfferProductButton({ food }: { food: CustomFood }): ReactElement | null {
  const { t } = useTranslation('products');
  const [isOpen, setIsOpen] = useState(false);
  const offer = createProductLabel(food);
  if (!offer) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('offer.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OfferSheet offer={offer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
