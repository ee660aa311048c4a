import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Avatar, Card, Column, IconCircle, Row, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStandingTargets } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import { getAgeInYears } from '@/utils/dates';

import { SettingsGroup, SettingsRow } from './SettingsRow';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'nutrition', 'common', 'dataImport']);
  const { displayName, disorder, birthDate, members } = useActiveProfile();
  const { formatTargets } = useTargetFormat();
  const { can, canWrite } = usePermissions();
  const canEdit = canWrite('profile');
  const today = useToday();
  const targets = useStandingTargets();

  return (
    <>
      <Card
        aria-label={canEdit ? t('menu.editProfile', { name: displayName }) : undefined}
        onPress={canEdit ? () => router.push('/settings/profile') : undefined}
      >
        <Row gap="ms">
          <Avatar name={displayName} size={60} />
          <Column gap="none" isFlexible>
            <Text variant="title" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="label" color="muted">
              {t('menu.profileSummary', {
                disorder: t(`nutrition:disordersShort.${disorder}`),
                age: t('menu.age', { count: getAgeInYears(birthDate, today) }),
              })}
            </Text>
          </Column>
          {canEdit && <IconCircle icon="create-outline" tone="neutral" size={36} />}
        </Row>
      </Card>
      <SettingsGroup>
        <SettingsRow
          isFirst
          icon="speedometer-outline"
          title={t('account:targets.title')}
          subtitle={formatTargets(targets) || t('menu.noTargets')}
          hasChevron={can('view_history')}
          onPress={can('view_history') ? () => router.push('/targets') : undefined}
        />
        <SettingsRow
          icon="people-outline"
          title={t('common:more.careTeam')}
          subtitle={t('menu.careTeam', { count: members.length })}
          onPress={() => router.push('/care-team')}
        />
        {can('view_history') && (
          <SettingsRow
            icon="download-outline"
            title={t('export.title')}
            subtitle={t('menu.exportHint')}
            onPress={() => router.push('/settings/export')}
          />
        )}
        {canWrite('import_part') && (
          <SettingsRow
            icon="folder-open-outline"
            title={t('dataImport:menuTitle')}
            subtitle={t('dataImport:menuHint')}
            onPress={() => router.push('/settings/import')}
          />
        )}
      </SettingsGroup>
    </>
  );
}
