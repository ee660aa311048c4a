import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FieldError, SectionHeader, Sheet, Text } from '@/components/ui';
import {
  type CategoryPreview,
  type Consent,
  type ResearchCategory,
  setCategory,
} from '@/domain/research/consent';
import { useActiveProfile } from '@/hooks/useProfiles';

import { CategorySwitches } from './CategorySwitches';
import { ConsentTerms } from './ConsentTerms';

interface ConsentSheetProps {
  consent: Consent;
  initialCategories: ResearchCategory[];
  previews?: readonly CategoryPreview[];
  isSaving: boolean;
  onAgree(categories: ResearchCategory[]): void;
  onClose(): void;
}

/** The button follows the terms instead of being pinned, so nobody agrees without passing them. */
export function ConsentSheet({
  consent,
  initialCategories,
  previews,
  isSaving,
  onAgree,
  onClose,
}: ConsentSheetProps): ReactElement {
  const { t } = useTranslation('research');
  const { displayName } = useActiveProfile();
  const [categories, setCategories] = useState(initialCategories);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitConsent(): void {
    setIsSubmitted(true);
    if (categories.length > 0) onAgree(categories);
  }

  return (
    <Sheet
      title={t(consent.status === 'withdrawn' ? 'consent.titleAgain' : 'consent.title')}
      subtitle={t('consent.subtitle', { name: displayName })}
      onClose={onClose}
    >
      <Text color="muted">{t('consent.intro')}</Text>
      <ConsentTerms />
      <SectionHeader title={t('categoriesTitle')} />
      {consent.contributedCount > 0 && <Banner message={t('consent.earlierData')} />}
      <CategorySwitches
        selectedCategories={categories}
        previews={previews}
        isDisabled={isSaving}
        onChange={(category, isSelected) =>
          setCategories(setCategory(categories, category, isSelected))
        }
      />
      {isSubmitted && categories.length === 0 && (
        <FieldError message={t('consent.chooseCategory')} />
      )}
      <Button label={t('consent.agree')} isLoading={isSaving} onPress={submitConsent} />
    </Sheet>
  );
}
