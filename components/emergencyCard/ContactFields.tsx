import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, SectionHeader, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { EmergencyPlanData } from '@/domain/emergencyCard/planForm';

interface ContactFieldsProps {
  control: Control<EmergencyPlanData>;
  index: number;
  onRemove(): void;
}

export function ContactFields({ control, index, onRemove }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const number = index + 1;
  return (
    <Card contentStyle={styles.card}>
      <SectionHeader
        placement="card"
        title={t('plan.contact', { number })}
        trailing={
          <IconButton
            icon="trash-outline"
            iconSize={20}
            label={t('plan.removeContact', { number })}
            onPress={onRemove}
          />
        }
      />
      <TextField
        control={control}
        name={`contacts.${index}.label`}
        label={t('plan.label')}
        aria-label={t('plan.labelOfContact', { number })}
        placeholder={t('plan.labelPlaceholder')}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name={`contacts.${index}.phone`}
        label={t('plan.phone')}
        aria-label={t('plan.phoneOfContact', { number })}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
