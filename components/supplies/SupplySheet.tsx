import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import { Button, ChipGroup, FormSheet, NumberField, Row, Text, TextField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { toOccurrence } from '@/domain/medications/occurrences';
import {
  createSupplySchema,
  DEFAULT_REORDER_DAYS,
  needsPackageAmount,
  type SupplyFormValues,
  type SupplyInput,
} from '@/domain/supplies/supplyForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { API_LIMITS } from '@/types/apiLimits';
import { roundDecimal } from '@/utils/rounding';
import { convertUnit } from '@/utils/units';
import { DAYS_SYNTAX } from '@/utils/parseNumber';

import type { SupplyEntry } from './useSupplies';

const PACKAGE_NAMES = {
  prescription: ['tablet', 'capsule', 'packet', 'bottle'],
  formula_plan: ['can', 'packet', 'pouch', 'bottle'],
} as const;

export function SupplySheet({
  entry,
  onClose,
}: {
  entry: SupplyEntry;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['supplies', 'medications']);
  const { getTime } = useServices();
  const { decimalSeparator, formatInput } = useFormat();
  const { saveRecord } = useRecordWriter();
  const { requestPermission } = useReminderPermission();
  const deleteSupply = useDeleteWithUndo('supply', t('toast.removed'));
  const toast = useToast();
  const fieldStyle = useHasLargeText() ? { width: '100%' as const } : { flex: 1 };
  const [{ item, stock }] = useState(entry);
  const { unit } = item;
  const base = stock?.supply;
  const isCountKnown = stock !== null && stock.status.kind !== 'otherUnit';

  const { control, formState, handleSubmit, setValue } = useForm<
    SupplyFormValues,
    unknown,
    SupplyInput
  >({
    resolver: (values, ...rest) =>
      zodResolver(createSupplySchema(values, unit, decimalSeparator))(values, ...rest),
    defaultValues: {
      packageCount: isCountKnown
        ? formatInput(roundDecimal(stock.status.remainingPackageCount, 1))
        : '',
      packageName: base?.packageName ?? '',
      packageAmount: formatInput(base ? convertUnit(base.packageAmount, base.unit, unit) : null),
      reorderDays: String(base?.reorderDays ?? DEFAULT_REORDER_DAYS),
    },
  });
  const packageName = useWatch({ control, name: 'packageName' });
  const { dirtyFields } = formState;

  async function saveSupply(input: SupplyInput): Promise<void> {
    const { date: countedOn, time: countedTime } = toOccurrence(getTime());
    // The prefilled count is a rounded estimate, so it does not replace the real one.
    const isRecount =
      dirtyFields.packageCount || dirtyFields.packageName || dirtyFields.packageAmount;
    const data =
      base && !isRecount
        ? { ...base, reorderDays: input.reorderDays }
        : { ...input, itemId: item.id, unit, countedOn, countedTime };
    const saved = await saveRecord('supply', data, { base: base ?? null });
    if (!saved) return;
    toast.showSuccess(t('toast.saved', { name: item.name }), { onUndo: saved.undo });
    onClose();
    if (!base) void requestPermission();
  }

  return (
    <FormSheet
      title={item.name}
      subtitle={t('form.subtitle')}
      formState={formState}
      submitLabel={t('form.save')}
      onSubmit={handleSubmit(saveSupply)}
      onClose={onClose}
    >
      <Row align="flex-start" canWrap>
        <NumberField
          control={control}
          name="packageCount"
          label={t('form.packageCount')}
          syntax={{ allowsFraction: true }}
          style={fieldStyle}
        />
        <TextField
          control={control}
          name="packageName"
          label={t('form.packageName')}
          autoCapitalize="none"
          returnKeyType="done"
          style={fieldStyle}
        />
      </Row>
      <ChipGroup<string>
        label={t('form.commonPackages')}
        options={PACKAGE_NAMES[item.entity].map((value) => ({
          value,
          label: t(`medications:units.${value}`, { count: 2 }),
        }))}
        value={packageName}
        onChange={(value) =>
          setValue('packageName', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      {needsPackageAmount(packageName, unit) && (
        <NumberField
          control={control}
          name="packageAmount"
          label={t('form.packageAmount')}
          unit={unit}
        />
      )}
      <NumberField
        control={control}
        name="reorderDays"
        syntax={DAYS_SYNTAX}
        label={t('form.reorderDays')}
        unit={t('form.reorderUnit')}
        keyboardType="number-pad"
        errorValues={{ max: API_LIMITS.maxReorderDays }}
      />
      <Text variant="caption" color="muted">
        {t('form.hint')}
      </Text>
      {base && (
        <Button
          label={t('form.remove')}
          variant="text"
          tone="danger"
          onPress={async () => (await deleteSupply(base)) && onClose()}
        />
      )}
    </FormSheet>
  );
}
