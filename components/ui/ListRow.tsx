import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { type ForegroundColor, Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

/** With large text, `trailing` and `action` wrap below a title narrower than this at scale 1. */
const MIN_TITLE_WIDTH = 96;

export interface ListRowProps {
  /** A string or nested `Text`. */
  title: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ForegroundColor;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content, inside the pressable area. */
  trailing?: ReactNode;
  /** A control, outside the pressable area: screen readers cannot reach nested controls. */
  action?: ReactNode;
  onPress?(): unknown;
  hasChevron?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
  /** Shows the card's gradient in place of the surface color. */
  isTransparent?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = false,
  hasDivider = false,
  isTransparent = false,
  isDisabled,
  'aria-label': label,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const canWrap = useHasLargeText();
  const titleWidth = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const bodyStyle = [
    styles.body,
    action ? { paddingRight: canWrap ? 0 : SPACING.sm } : null,
    canWrap && { flexBasis: titleWidth + 2 * SPACING.md },
  ];
  const body = (
    <>
      {leading}
      <Row gap="ms" justify="flex-end" canWrap={canWrap} isFlexible style={styles.texts}>
        <Column gap="none" style={[styles.title, canWrap && { flexBasis: titleWidth }]}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {typeof subtitle === 'string'
            ? subtitle !== '' && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )
            : subtitle}
        </Column>
        {trailing}
      </Row>
      {hasChevron && !canWrap && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        canWrap && styles.wrapping,
        !isTransparent && styles.filled,
        hasDivider && styles.divided,
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View accessible role={label ? 'group' : undefined} aria-label={label} style={bodyStyle}>
          {body}
        </View>
      )}
      {action ? (
        <View style={[styles.action, canWrap && styles.wrappingAction]}>{action}</View>
      ) : null}
    </View>
  );
}

const FLEXIBLE = { flexGrow: 1, flexShrink: 1, flexBasis: 0 };

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  filled: { backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  body: {
    ...FLEXIBLE,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    paddingVertical: 9,
    paddingHorizontal: SPACING.md,
  },
  texts: { rowGap: 0 },
  title: FLEXIBLE,
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.ms,
  },
  wrappingAction: { paddingRight: SPACING.sm },
}));
