import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName, Row, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface DetailRowProps {
  icon?: IconName;
  trailingIcon: IconName;
  label?: string;
  isExpanded?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A one-line row, lower than a `ListRow`, so that two fit between the amount and the keypad. */
export function DetailRow({
  icon,
  trailingIcon,
  label,
  isExpanded,
  onPress,
  children,
}: DetailRowProps): ReactElement {
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress}>
      <Row style={{ minHeight: 48, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md }}>
        {icon && <Icon name={icon} size={20} />}
        <Row isFlexible canWrap justify="space-between" style={{ rowGap: 0 }}>
          {children}
        </Row>
        <Icon name={trailingIcon} size={18} />
      </Row>
    </Touchable>
  );
}
