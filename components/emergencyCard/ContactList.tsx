import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, SectionHeader, Text } from '@/components/ui';
import { getDialUrl } from '@/domain/emergencyCard/phoneNumber';
import type { EmergencyContact } from '@/domain/emergencyCard/planForm';

import { useStartCall } from './useStartCall';

function ContactRow({ contact }: { contact: EmergencyContact }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const startCall = useStartCall();
  const { phone } = contact;
  const label = contact.label || t('card.defaultContact');
  const dialUrl = getDialUrl(phone);

  return (
    <ListRow
      hasDivider
      title={label}
      titleVariant="label"
      subtitle={
        <Text variant="heading" color={dialUrl ? 'success' : 'text'}>
          {phone}
        </Text>
      }
      {...(dialUrl && {
        'aria-label': t('card.call', { label, phone }),
        trailing: <IconCircle icon="call" tone="success" />,
        onPress: () => startCall(phone),
      })}
    />
  );
}

export function ContactList({ contacts }: { contacts: readonly EmergencyContact[] }): ReactElement {
  const { t } = useTranslation('wellbeing');
  return (
    <Card isFlush>
      <SectionHeader placement="list" title={t('card.contacts')} />
      {contacts.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
    </Card>
  );
}
