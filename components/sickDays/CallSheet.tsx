import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/emergencyCard/ContactList';
import { useEmergencyPlan } from '@/components/emergencyCard/useEmergencyPlan';
import { Button, Sheet, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

interface CallSheetProps {
  title: string;
  /** Shown above the numbers. */
  children?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

export function CallSheet({ children, ...sheetProps }: CallSheetProps): ReactElement {
  const { t } = useTranslation(['sickDays', 'wellbeing']);
  const { contacts } = useEmergencyPlan();
  const { canWrite } = usePermissions();

  function openPlanForm(): void {
    sheetProps.onClose();
    router.navigate('/emergency-plan');
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      {contacts.length > 0 ? (
        <ContactList contacts={contacts} />
      ) : (
        <Text color="muted">{t('call.noContacts')}</Text>
      )}
      {contacts.length === 0 && canWrite('emergency_plan') && (
        <Button
          variant="secondary"
          icon="add"
          label={t('wellbeing:card.addContact')}
          onPress={openPlanForm}
        />
      )}
    </Sheet>
  );
}
