import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui';
import { TextBox } from '@/components/ui/form/TextField';
import { OptionList } from '@/components/ui/OptionList';
import {
  type Disease,
  getSubtype,
  getTypedSubtype,
  listSubtypes,
} from '@/domain/emergencyCard/subtypes';
import { API_LIMITS } from '@/types/apiLimits';

interface SubtypePickerProps {
  disease: Disease;
  onChange(subtype: string | null): void;
}

/** Renders nothing for a disorder that is one disease. */
export function SubtypePicker({ disease, onChange }: SubtypePickerProps): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const [typedName, setTypedName] = useState(getTypedSubtype(disease));
  const codes = listSubtypes(disease.disorder);
  if (codes.length === 0) return null;

  function changeTypedName(name: string): void {
    setTypedName(name);
    onChange(name.trim() || null);
  }

  function selectOption(value: string): void {
    if (value === 'other') return changeTypedName(typedName ?? '');
    setTypedName(undefined);
    onChange(value === 'unknown' ? null : value);
  }

  return (
    <>
      <Field label={t('subtype.label')} hint={t('subtype.hint')}>
        <OptionList
          label={t('subtype.label')}
          options={[
            ...codes.map((code) => ({ value: code, label: t(`subtypes.${code}`) })),
            { value: 'other', label: t('subtype.other') },
            { value: 'unknown', label: t('subtype.unknown') },
          ]}
          value={typedName === undefined ? (getSubtype(disease) ?? 'unknown') : 'other'}
          onChange={selectOption}
        />
      </Field>
      {typedName !== undefined && (
        <TextBox
          label={t('subtype.name')}
          placeholder={t('subtype.namePlaceholder')}
          maxLength={API_LIMITS.maxNameLength}
          autoCorrect={false}
          returnKeyType="done"
          value={typedName}
          onChangeText={changeTypedName}
        />
      )}
    </>
  );
}
