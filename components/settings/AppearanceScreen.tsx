import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader } from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';

import { AccentPicker } from './AccentPicker';
import { AppearancePreview } from './AppearancePreview';
import { Footnote, SettingsPage } from './SettingsPage';
import { ThemePicker } from './ThemePicker';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const accent = t(`appearance.accents.${usePreferences().accentName}`);
  return (
    <SettingsPage title={t('appearance.title')}>
      <AppearancePreview label={t('appearance.previewLabel', { accent })} />
      <Card>
        <SectionHeader placement="card" title={t('appearance.accent')} trailing={accent} />
        <AccentPicker />
      </Card>
      <Card>
        <SectionHeader placement="card" title={t('appearance.mode')} />
        <ThemePicker />
      </Card>
      <Footnote>{t('appearance.note')}</Footnote>
    </SettingsPage>
  );
}
