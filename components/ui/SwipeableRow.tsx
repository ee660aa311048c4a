import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { AccessibilityActionContext, type AccessibilityActionProps, Touchable } from './Touchable';

const ACTION_NAME = 'swipeAction';

interface SwipeableRowProps {
  /** Names the action and its object, such as "Delete Bananas". */
  actionLabel: string;
  onAction(): unknown;
  /** An opaque row. Its controls offer the action to screen readers. */
  children: ReactNode;
}

export function SwipeableRow({ actionLabel, onAction, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const actionProps: AccessibilityActionProps = {
    accessibilityActions: [{ name: ACTION_NAME, label: actionLabel }],
    onAccessibilityAction: (event) => {
      if (event.nativeEvent.actionName === ACTION_NAME) onAction();
    },
  };

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={actionLabel}
          onPress={() => {
            swipeable.close();
            onAction();
          }}
          style={[styles.action, { backgroundColor: colors.danger.fill }]}
        >
          <Icon name="trash-outline" size={22} color="onFill" />
        </Touchable>
      )}
    >
      <AccessibilityActionContext value={actionProps}>{children}</AccessibilityActionContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 80, alignItems: 'center' },
});
