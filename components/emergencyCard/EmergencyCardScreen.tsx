import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderIconButton, SubScreen } from '@/components/navigation';
import { Button, Card, EmptyState, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

import { CardItemList } from './CardItemList';
import { ContactList } from './ContactList';
import { IdentityCard } from './IdentityCard';
import { InstructionsCard } from './InstructionsCard';
import { ShareCardButton } from './ShareCardButton';
import { useEmergencyCard } from './useEmergencyCard';

function openPlanForm(): void {
  router.navigate('/emergency-plan');
}

export function EmergencyCardScreen(): ReactElement {
  const { t } = useTranslation('wellbeing');
  const card = useEmergencyCard();
  const canEdit = usePermissions().canWrite('emergency_plan');
  const hasContacts = card.contacts.length > 0;
  const hasInstructions = card.instructions !== '';

  return (
    <SubScreen
      title={t('card.title')}
      headerRight={
        canEdit && (
          <HeaderIconButton
            icon="create-outline"
            color="accent"
            label={t('card.edit')}
            onPress={openPlanForm}
          />
        )
      }
      footer={<ShareCardButton card={card} />}
    >
      <IdentityCard card={card} />
      {hasContacts && <ContactList contacts={card.contacts} />}
      {hasInstructions && <InstructionsCard instructions={card.instructions} />}
      {canEdit && !hasContacts && !hasInstructions && (
        <Card isFlush>
          <EmptyState
            icon="call-outline"
            title={t('card.empty.title')}
            message={t('card.empty.message')}
            action={{ label: t('card.addContact'), onPress: openPlanForm }}
          />
        </Card>
      )}
      {canEdit && hasContacts !== hasInstructions && (
        <Button
          variant="secondary"
          icon="add"
          label={t(hasContacts ? 'card.addInstructions' : 'card.addContact')}
          onPress={openPlanForm}
        />
      )}
      <CardItemList title={t('card.medications')} items={card.medications} />
      <CardItemList title={t('card.diagnoses')} items={card.diagnoses} />
      <Text variant="caption" color="muted" align="center">
        {t('card.offline')}
      </Text>
    </SubScreen>
  );
}
