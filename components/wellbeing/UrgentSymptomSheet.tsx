import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/emergencyCard/ContactList';
import { InstructionsCard } from '@/components/emergencyCard/InstructionsCard';
import { useEmergencyPlan } from '@/components/emergencyCard/useEmergencyPlan';
import { Banner, Button, Sheet, Text } from '@/components/ui';

interface UrgentSymptomSheetProps {
  symptomNames: readonly string[];
  isSaved: boolean;
  onOpenCard(): void;
  onClose(): void;
}

export function UrgentSymptomSheet({
  symptomNames,
  isSaved,
  onOpenCard,
  onClose,
}: UrgentSymptomSheetProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { contacts, instructions } = useEmergencyPlan();

  return (
    <Sheet
      title={t('urgent.title')}
      subtitle={isSaved ? t('urgent.saved') : undefined}
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          icon="medkit-outline"
          label={t('urgent.openCard')}
          onPress={onOpenCard}
        />
      }
    >
      <Banner
        tone="warning"
        icon="pulse"
        title={symptomNames.join(', ')}
        message={t('urgent.message')}
      />
      {contacts.length > 0 ? (
        <ContactList contacts={contacts} />
      ) : (
        <Text color="muted">{t('urgent.noContacts')}</Text>
      )}
      {instructions !== '' && <InstructionsCard instructions={instructions} />}
    </Sheet>
  );
}
