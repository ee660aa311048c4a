import { createContext, type ReactElement, type ReactNode, use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { type PressHandler, useSinglePress } from './TapShield';

export type AccessibilityActionProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** Screen readers offer an action only on the focused element, so a gesture passes its own down. */
export const AccessibilityActionContext = createContext<AccessibilityActionProps>({});

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  onPress?: PressHandler;
  isDisabled?: boolean;
  /** Every tap counts, as on a stepper. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, the minimum target size and press feedback. */
export function Touchable({
  onPress,
  isDisabled,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const actionProps = use(AccessibilityActionContext);
  const pressOnce = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...actionProps}
      {...pressableProps}
      onPress={isRepeatable ? onPress : pressOnce}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
