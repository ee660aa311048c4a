import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/emergencyCard/ContactList';
import { InstructionsCard } from '@/components/emergencyCard/InstructionsCard';
import { useEmergencyPlan } from '@/components/emergencyCard/useEmergencyPlan';
import { goBack } from '@/components/navigation';
import { useSickDay } from '@/components/sickDays/useSickDay';
import { Banner, Button, Sheet, Text } from '@/components/ui';

interface UrgentSymptomSheetProps {
  symptomNames: readonly string[];
  /** The form behind the sheet is finished, so leaving the sheet leaves it too. */
  isSaved?: boolean;
  onClose(): void;
}

export function UrgentSymptomSheet({
  symptomNames,
  isSaved = false,
  onClose,
}: UrgentSymptomSheetProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { contacts, instructions } = useEmergencyPlan();
  const { stages, runningPeriod, canChange } = useSickDay();

  function closeSheet(): void {
    onClose();
    if (isSaved) goBack();
  }

  function openScreen(href: Href): void {
    onClose();
    if (isSaved) router.replace(href);
    else router.push(href);
  }

  return (
    <Sheet
      title={t('urgent.title')}
      subtitle={isSaved ? t('urgent.saved') : undefined}
      onClose={closeSheet}
      footer={
        <>
          {stages.length > 0 && (
            <Button
              tone="sick"
              icon="thermometer-outline"
              label={t(runningPeriod || !canChange ? 'urgent.openPlan' : 'urgent.startSickDay')}
              onPress={() => openScreen('/sick-day')}
            />
          )}
          <Button
            variant="tinted"
            icon="medkit-outline"
            label={t('urgent.openCard')}
            onPress={() => openScreen('/emergency-card')}
          />
        </>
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
