import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteList } from '@/components/ui';

const TERMS = [
  { name: 'shared', icon: 'barcode-outline' },
  { name: 'excluded', icon: 'eye-off-outline' },
  { name: 'recipients', icon: 'people-outline' },
  { name: 'link', icon: 'link-outline' },
  { name: 'control', icon: 'hand-left-outline' },
] as const;

export function ConsentTerms(): ReactElement {
  const { t } = useTranslation('research');
  const notes = TERMS.map(({ name, icon }) => ({
    icon,
    title: t(`terms.${name}.title`),
    text: t(`terms.${name}.text`),
  }));
  return <NoteList title={t('termsTitle')} notes={notes} />;
}
