import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

export const ACTION_ICON_SIZE = 22;

interface ActionTileProps {
  icon: LucideIcon;
  /** Shown in place of the icon, such as the number of due doses. */
  state?: ReactNode;
  label: string;
  isPrimary?: boolean;
  onPress(): unknown;
}

export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={useIsNarrowWindow() ? 'xs' : 'sm'} align="stretch" canWrap>
      {children}
    </Row>
  );
}

export function ActionTile({
  icon: Glyph,
  state,
  label,
  isPrimary = false,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '40%' : '20%';
  const iconColor = isPrimary ? colors.onFill : colors.accent.text;

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis }, isPrimary && styles.primary]}
    >
      {state || (
        <View aria-hidden>
          <Glyph size={ACTION_ICON_SIZE} color={iconColor} strokeWidth={1.8} />
        </View>
      )}
      <Text
        variant={useIsNarrowWindow() ? 'small' : 'captionStrong'}
        color={isPrimary ? 'onFill' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 58,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.low,
  },
  primary: { borderColor: colors.accent.fill, backgroundColor: colors.accent.fill },
}));
