import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { formatInviteCode } from '@/domain/careTeam/inviteCode';
import { useFormat } from '@/hooks/useFormat';

import { InviteButtons } from './InviteButtons';
import { RoleBadges } from './RoleBadges';
import type { Invite } from './useInvites';

const STATUS_BADGES = {
  queued: { tone: 'info', icon: 'time-outline' },
  sent: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'warning', icon: 'warning' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
} as const;

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('careTeam');
  const styles = useStyles();
  const date = useFormat().formatInstant(invite.expiresAt);
  const status = invite.status === 'expired' ? 'expired' : invite.emailStatus;

  return (
    <Card>
      <Text variant="bodyStrong">{invite.email}</Text>
      <Row canWrap>
        <Badge {...STATUS_BADGES[status]} label={t(`invites.statuses.${status}`)} />
        <RoleBadges role={invite.role} accessEndsAt={invite.accessEndsAt} />
      </Row>
      {status === 'expired' ? (
        <Text variant="caption" color="muted">
          {t('invites.expired', { date })}
        </Text>
      ) : (
        <Column gap="none" style={styles.codePanel}>
          <Text
            selectable
            variant="figure"
            color="accent"
            align="center"
            // A screen reader would pronounce the code as a word.
            aria-label={t('invites.codeLabel', { characters: [...invite.code].join(' ') })}
            style={styles.code}
          >
            {formatInviteCode(invite.code)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t('invites.expires', { date })}
          </Text>
        </Column>
      )}
      {status === 'failed' && (
        <Text variant="caption" weight="semibold" color="warning">
          {t('invites.emailFailed')}
        </Text>
      )}
      <InviteButtons invite={invite} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  codePanel: { padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: colors.accent.tint },
  code: { letterSpacing: 2 },
}));
