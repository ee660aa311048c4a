import Constants from 'expo-constants';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/signIn/Logo';
import { Banner, Column, Icon, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/hooks/useToast';

import { Footnote, SettingsPage } from './SettingsPage';
import { SettingsGroup, SettingsRow } from './SettingsRow';

const DATA_CREDITS = [
  { name: 'usda', url: 'https://fdc.nal.usda.gov/' },
  { name: 'cdc', url: 'https://www.cdc.gov/nchs/icd/icd-10-cm/files.html' },
  { name: 'whoGrowth', url: 'https://www.who.int/tools/child-growth-standards' },
  { name: 'cdcGrowth', url: 'https://www.cdc.gov/growthcharts/' },
  { name: 'dailyMed', url: 'https://dailymed.nlm.nih.gov/' },
  { name: 'medlinePlus', url: 'https://medlineplus.gov/' },
  { name: 'medQuad', url: 'https://github.com/abachaa/MedQuAD' },
  { name: 'ccBy', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

const DESIGN_CREDITS = [
  { name: 'quicksand', url: 'https://github.com/andrew-paglinawan/QuicksandFamily' },
  { name: 'ionicons', url: 'https://ionic.io/ionicons' },
] as const;

type Credit = (typeof DATA_CREDITS | typeof DESIGN_CREDITS)[number];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'about']);
  const toast = useToast();
  const version = Constants.expoConfig?.version;

  function renderCredit({ name, url }: Credit, index: number): ReactElement {
    return (
      <ListRow
        key={name}
        title={t(`about.credits.${name}.title`)}
        subtitle={t(`about.credits.${name}.text`)}
        trailing={<Icon name="open-outline" size={18} />}
        hasDivider={index > 0}
        isTransparent
        onPress={() => openBrowserAsync(url).catch(() => toast.showError(t('about.linkFailed')))}
      />
    );
  }

  return (
    <SettingsPage title={t('about.title')}>
      <Column gap="xs" align="center" style={{ paddingBottom: SPACING.sm }}>
        <Logo />
        <Text variant="largeTitle">{t('common:appName')}</Text>
        {version !== undefined && <Text color="muted">{t('about.version', { version })}</Text>}
      </Column>
      <SettingsGroup>
        <SettingsRow
          isFirst
          icon="lock-closed-outline"
          title={t('yourData.title')}
          subtitle={t('yourData.hint')}
          onPress={() => router.push('/settings/your-data')}
        />
        <SettingsRow
          icon="bug-outline"
          title={t('about:errorLog.title')}
          subtitle={t('about:errorLog.hint')}
          onPress={() => router.push('/settings/error-log')}
        />
        <SettingsRow
          icon="code-slash-outline"
          title={t('about:notices.title')}
          subtitle={t('about:notices.hint')}
          onPress={() => router.push('/settings/notices')}
        />
      </SettingsGroup>
      <Banner title={t('about.adviceTitle')} message={t('about.advice')} />
      <SettingsGroup title={t('about.data')}>{DATA_CREDITS.map(renderCredit)}</SettingsGroup>
      <SettingsGroup title={t('about.design')}>{DESIGN_CREDITS.map(renderCredit)}</SettingsGroup>
      <Footnote>{t('about.endorsement')}</Footnote>
    </SettingsPage>
  );
}
