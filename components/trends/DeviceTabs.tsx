import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { DeviceKind } from '@/domain/trends/deviceTrend';

import { DEVICE_ICONS } from './deviceIcons';

export interface DeviceTab {
  kind: DeviceKind;
  /** Null without data. */
  value: string | null;
  unit: string;
}

interface DeviceTabsProps {
  tabs: readonly DeviceTab[];
  selectedKind: DeviceKind;
  onSelect(kind: DeviceKind): void;
}

/** Each metric's headline figure, as the tab that shows its chart. */
export function DeviceTabs({ tabs, selectedKind, onSelect }: DeviceTabsProps): ReactElement {
  const { t } = useTranslation('trends');
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE, align: 'center' } as const;
  return (
    <Row role="tablist" aria-label={t('devices.title')} align="stretch">
      {tabs.map(({ kind, value, unit }) => {
        const isSelected = kind === selectedKind;
        const figure = value === null ? t('devices.noData') : `${value} ${unit}`;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-label={`${t(`devices.${kind}.title`)}, ${figure}`}
            aria-selected={isSelected}
            onPress={() => onSelect(kind)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon name={DEVICE_ICONS[kind]} color={isSelected ? 'info' : 'muted'} />
            <Text {...textProps} variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {value ?? '–'}
            </Text>
            <Text {...textProps} variant="micro" color={isSelected ? 'info' : 'muted'}>
              {t(`devices.${kind}.tab`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.info.fill, backgroundColor: colors.info.tint },
}));
