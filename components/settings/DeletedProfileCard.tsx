import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TransferControls } from '@/components/careTeam/TransferControls';
import { Avatar, Button, Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { getMemberName, isOwner, listTransferCandidates } from '@/domain/careTeam/members';
import type { AccessibleProfile } from '@/types/sync';

import { EXPORT_FORMATS, useDataExport } from './useDataExport';

/** Names a profile that is about to be deleted and its caregivers, and offers its export. */
export function DeletedProfileCard({ profile }: { profile: AccessibleProfile }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { isReady, runningExport, shareExport } = useDataExport(profile);
  const caregiverNames = profile.members.filter((member) => !isOwner(member)).map(getMemberName);

  return (
    <View style={styles.card}>
      <Row>
        <Avatar name={profile.displayName} size={36} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{profile.displayName}</Text>
          <Text variant="caption" color="muted">
            {caregiverNames.length > 0
              ? t('deletion.caregivers', { names: caregiverNames.join(', ') })
              : t('deletion.noCaregivers')}
          </Text>
        </Column>
      </Row>
      {listTransferCandidates(profile.members).length > 0 && (
        <Column style={styles.prompt}>
          <Text variant="captionStrong">{t('deletion.transferFirst')}</Text>
          <TransferControls profile={profile} label={t('deletion.transfer')} />
        </Column>
      )}
      <Text variant="captionStrong" style={styles.prompt}>
        {t(isReady ? 'deletion.exportFirst' : 'export.loading')}
      </Text>
      <Row canWrap>
        {EXPORT_FORMATS.map((format) => {
          const label = t(`export.formats.${format}.short`);
          return (
            <Button
              key={format}
              variant="tinted"
              size="small"
              icon="share-outline"
              label={label}
              aria-label={t('export.formatLabel', { name: profile.displayName, format: label })}
              isDisabled={!isReady || runningExport !== null}
              isLoading={runningExport === format}
              onPress={() => shareExport(format)}
            />
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.ms,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
  prompt: { marginTop: SPACING.sm },
}));
