import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, type IconName, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useActiveProfile } from '@/hooks/useProfiles';
import { type SyncStatus, useSyncState } from '@/hooks/useSyncState';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  synced: 'cloud-done-outline',
  syncing: 'sync-outline',
  pending: 'cloud-upload-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
};

/** The active profile and the sync state. It opens the profile switcher. */
export function ProfileCapsule(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName } = useActiveProfile();
  const { status, pendingCount, refusals } = useSyncState();
  const hasRefusals = refusals.length > 0;
  const statusText = t(`capsule.${status}`);
  const labelKey = pendingCount > 0 ? 'capsule.labelWithPending' : 'capsule.label';

  return (
    <Touchable
      aria-label={t(labelKey, {
        name: displayName,
        status: hasRefusals ? t('capsule.refused', { status: statusText }) : statusText,
        count: pendingCount,
      })}
      onPress={() => router.push('/profiles')}
      style={styles.target}
    >
      <View style={styles.capsule}>
        <Avatar name={displayName} size={26} />
        <Text
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.name}
        >
          {displayName}
        </Text>
        <Icon name={STATUS_ICONS[status]} size={17} color="muted" />
        {hasRefusals && <Icon name="alert-circle" size={17} color="warning" />}
        {pendingCount > 0 && (
          <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {pendingCount}
          </Text>
        )}
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, maxWidth: 220 },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: SPACING.xs,
    paddingRight: 10,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
