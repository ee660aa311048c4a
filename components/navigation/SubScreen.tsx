import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { MaxFontScaleContext } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { goBack } from './goBack';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface SubScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: string;
  /** Shown before `profileName`. */
  subtitle?: string;
  /** Names the profile under the title. Pass it on screens that write to a profile. */
  profileName?: string;
  headerRight?: ReactNode;
  onBack?(): void;
}

export function SubScreen({
  title,
  subtitle,
  profileName,
  headerRight,
  onBack = goBack,
  ...frameProps
}: SubScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="none" style={styles.bar}>
        <IconButton
          icon="chevron-back"
          iconSize={26}
          color="text"
          label={t('back')}
          onPress={onBack}
        />
        <Column gap="none" isFlexible style={styles.titles}>
          <Text role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {profileName ? (
            <Text variant="caption" color="muted" numberOfLines={subtitle ? 4 : 1}>
              {t(subtitle ? 'subtitleForProfile' : 'forProfile', { subtitle, name: profileName })}
            </Text>
          ) : null}
        </Column>
        {headerRight}
      </Row>
    </View>
  );

  return (
    <ScreenFrame
      {...frameProps}
      header={<MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.surface },
  bar: {
    minHeight: 56,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  titles: { paddingVertical: 2, paddingRight: SPACING.sm },
}));
