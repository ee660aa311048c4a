import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  sick: 'thermometer',
  neutral: 'information-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Row
      align={action || title ? 'flex-start' : 'center'}
      style={[styles.banner, { backgroundColor: colors[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="xs" align="flex-start" isFlexible>
        <Column accessible role={isAlert ? 'alert' : undefined} gap="none" style={styles.text}>
          {title !== undefined && (
            <Text variant="label" weight="bold" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="label" color={tone}>
            {message}
          </Text>
        </Column>
        {action && <Button {...action} variant="secondary" size="small" tone={tone} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 10, paddingHorizontal: SPACING.ms, borderRadius: RADIUS.md },
  text: { alignSelf: 'stretch' },
});
