import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEmergencyPlan } from '@/components/emergencyCard/useEmergencyPlan';
import { useStartCall } from '@/components/emergencyCard/useStartCall';
import { Button } from '@/components/ui';

import { CallSheet } from './CallSheet';

/** Dials the only number at once. With several, the right one depends on the hour, so it asks. */
export function CallClinicButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('sickDays');
  const [contact, ...otherContacts] = useEmergencyPlan().contacts;
  const startCall = useStartCall();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        icon="call-outline"
        label={t('call.button')}
        style={style}
        onPress={() =>
          contact && otherContacts.length === 0 ? startCall(contact.phone) : setIsChoosing(true)
        }
      />
      {isChoosing && <CallSheet title={t('call.button')} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
