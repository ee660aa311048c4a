import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from './Stack';
import { type ForegroundColor, Text, type TextVariant } from './Text';

const UNIT_VARIANTS = {
  hero: 'heading',
  display: 'label',
  figure: 'label',
  heading: 'caption',
  bodyStrong: 'caption',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface FigureProps {
  value: string;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ForegroundColor;
}

/** A bold number followed by a small muted unit. */
export function Figure({ value, unit, variant = 'bodyStrong', color }: FigureProps): ReactElement {
  return (
    <Text variant={variant} color={color}>
      {value}
      {unit ? (
        <Text
          variant={UNIT_VARIANTS[variant]}
          weight="semibold"
          color="muted"
          // On iOS the line height of a nested Text would replace the line height of the number.
          style={{ lineHeight: undefined }}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

interface StatProps extends FigureProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure centered above its caption. Stats in a `Row` share its width equally. */
export function Stat({ label, style, variant = 'heading', ...figure }: StatProps): ReactElement {
  return (
    <Column accessible gap="none" align="center" isFlexible={!style} style={style}>
      <Figure {...figure} variant={variant} />
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}
