import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteList } from '@/components/ui';

import { SettingsPage } from './SettingsPage';

/** A summary of docs/privacy.md. Change the two together. */
const TOPICS = {
  storage: [
    { name: 'phone', icon: 'phone-portrait-outline' },
    { name: 'server', icon: 'cloud-outline' },
  ],
  access: [
    { name: 'careTeam', icon: 'people-outline' },
    { name: 'research', icon: 'library-outline' },
    { name: 'tracking', icon: 'eye-off-outline' },
  ],
  control: [
    { name: 'export', icon: 'download-outline' },
    { name: 'deletion', icon: 'trash-outline' },
  ],
} as const;

export function YourDataScreen(): ReactElement {
  const { t } = useTranslation('settings');

  function renderTopic(topic: keyof typeof TOPICS): ReactElement {
    const notes = TOPICS[topic].map(({ name, icon }) => ({
      icon,
      title: t(`yourData.notes.${name}.title`),
      text: t(`yourData.notes.${name}.text`),
    }));
    return <NoteList title={t(`yourData.topics.${topic}`)} notes={notes} />;
  }

  return (
    <SettingsPage title={t('yourData.title')}>
      {renderTopic('storage')}
      {renderTopic('access')}
      {renderTopic('control')}
    </SettingsPage>
  );
}
