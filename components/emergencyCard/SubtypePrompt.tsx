import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormSheet } from '@/components/ui';
import { getSubtype, getTypedSubtype, listSubtypes } from '@/domain/emergencyCard/subtypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordWriter } from '@/hooks/useRecordWriter';

import { SubtypePicker } from './SubtypePicker';

function SubtypeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['wellbeing', 'common']);
  const [base] = useState(useActiveProfile());
  const { saveRecord } = useRecordWriter();
  const [subtype, setSubtype] = useState(base.subtype);
  const { displayName, birthDate, relationship, disorder } = base;

  async function saveSubtype(): Promise<void> {
    const data = { displayName, birthDate, relationship, disorder, subtype };
    if (await saveRecord('profile', data, { base })) onClose();
  }

  return (
    <FormSheet
      title={t('subtype.title')}
      formState={{ isDirty: subtype !== base.subtype, isSubmitting: false }}
      submitLabel={t('common:save')}
      onSubmit={saveSubtype}
      onClose={onClose}
    >
      <SubtypePicker disease={{ disorder, subtype }} onChange={setSubtype} />
    </FormSheet>
  );
}

/** Asks for the subtype while the card names only a group of diseases. */
export function SubtypePrompt(): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const profile = useActiveProfile();
  const [isAsking, setIsAsking] = useState(false);
  const isKnown = (getSubtype(profile) ?? getTypedSubtype(profile)) !== undefined;
  if (isKnown || listSubtypes(profile.disorder).length === 0) return null;

  return (
    <>
      <Banner
        tone="warning"
        message={t('subtype.missing')}
        action={{ label: t('subtype.choose'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && <SubtypeSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}
