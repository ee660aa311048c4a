import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderIconButton, SubScreen } from '@/components/navigation';
import { SickDayRow } from '@/components/sickDays/SickDayRow';
import { UnreadableRecordsBanner } from '@/components/syncStatus/IncompleteDataBanners';
import { Button, Card, Column, EmptyState, Text } from '@/components/ui';
import { renderCardDocument } from '@/domain/emergencyCard/cardDocument';
import { usePermissions } from '@/hooks/usePermissions';

import { CardItemList } from './CardItemList';
import { ContactList } from './ContactList';
import { IdentityCard } from './IdentityCard';
import { InstructionsCard } from './InstructionsCard';
import { SharePdfButton } from './SharePdfButton';
import { SubtypePrompt } from './SubtypePrompt';
import { useCardText } from './useCardText';
import { useEmergencyCard } from './useEmergencyCard';

function openPlanForm(): void {
  router.navigate('/emergency-plan');
}

export function EmergencyCardScreen(): ReactElement {
  const { t } = useTranslation('wellbeing');
  const card = useEmergencyCard();
  const text = useCardText();
  const { canWrite } = usePermissions();
  const canEdit = canWrite('emergency_plan');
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
      footer={
        <SharePdfButton
          label={t('card.share')}
          title={t('card.title')}
          renderHtml={() => renderCardDocument(card, text)}
        />
      }
    >
      <IdentityCard card={card} />
      <UnreadableRecordsBanner />
      {canWrite('profile') && <SubtypePrompt />}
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
      <SickDayRow />
      {card.sections.map(({ name, items }) => (
        <CardItemList key={name} title={t(`card.${name}`)} items={items} />
      ))}
      {/* A read-only card may have no control, and a keyboard needs one to scroll to. */}
      <Column tabIndex={0}>
        <Text variant="caption" color="muted" align="center">
          {t('card.offline')}
        </Text>
      </Column>
    </SubScreen>
  );
}
