import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { SickPeriod } from '@/domain/sickDays/periods';

import { CallClinicButton } from './CallClinicButton';
import { openSickDay } from './sickDayRoutes';
import { useSickDay } from './useSickDay';
import { useTimeFormat } from './useTimeFormat';

/** At the default text size. The two buttons stack when they do not fit side by side. */
const MIN_BUTTON_WIDTH = 124;

/** Tells every caregiver which stage is running, and asks each day whether it still applies. */
export function SickDayBanner({ period }: { period: SickPeriod }): ReactElement {
  const { t } = useTranslation(['sickDays', 'wellbeing']);
  const styles = useStyles();
  const formatTime = useTimeFormat();
  const { needsConfirmation, confirmStage } = useSickDay();
  const buttonStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };
  const stage = period.stage.name;

  return (
    <View style={styles.banner}>
      <Touchable onPress={openSickDay} style={styles.header}>
        <Icon name="thermometer-outline" size={26} color="sick" />
        <Column gap="none" isFlexible>
          <Text variant="heading" color="sick" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('banner.title', { stage })}
          </Text>
          <Text variant="caption">
            {t('banner.since', { time: formatTime(period.startDate, period.startTime) })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={20} color="sick" />
      </Touchable>
      {needsConfirmation && (
        <Column gap="none" style={styles.question}>
          <Text weight="semibold">{t('banner.question', { stage })}</Text>
          <Row canWrap style={styles.answers}>
            <Button
              variant="tinted"
              tone="sick"
              size="small"
              label={t('banner.confirm')}
              onPress={confirmStage}
            />
            <Button
              variant="secondary"
              tone="sick"
              size="small"
              label={t('banner.change')}
              onPress={openSickDay}
            />
          </Row>
        </Column>
      )}
      <Row canWrap>
        <CallClinicButton style={buttonStyle} />
        <Button
          variant="secondary"
          label={t('wellbeing:card.title')}
          style={buttonStyle}
          onPress={() => router.navigate('/emergency-card')}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.ms,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.sick.text,
    backgroundColor: colors.sick.tint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms },
  question: {
    paddingTop: SPACING.ms,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  answers: { rowGap: 0 },
}));
