import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the double-tap timeouts of Android and iOS. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const SHIELD_RADIUS = 24;

interface Point {
  x: number;
  y: number;
}

export type PressHandler = (event?: GestureResponderEvent) => unknown;

const useShieldStore = create<{ center: Point | null }>(() => ({ center: null }));

/** Null for a press from a screen reader or a keyboard, which has no position. */
function getPressPoint(event: GestureResponderEvent | undefined): Point | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

function isShielded({ x, y }: Point): boolean {
  const { center } = useShieldStore.getState();
  return center !== null && Math.hypot(x - center.x, y - center.y) < SHIELD_RADIUS;
}

/** The timer is not in `TapShield`, since the error screen has controls and no shield. */
function showShield(center: Point): void {
  useShieldStore.setState({ center });
  setTimeout(() => {
    if (useShieldStore.getState().center === center) useShieldStore.setState({ center: null });
  }, DOUBLE_TAP_TIMEOUT_MS);
}

/**
 * Wraps `onPress` so that a double tap acts once. It also drops presses until the promise that
 * `onPress` returned has settled.
 */
export function useSinglePress(onPress: PressHandler | undefined): PressHandler {
  const isPending = useRef(false);

  return (event) => {
    const point = getPressPoint(event);
    // While the JavaScript thread is busy, a second tap is queued before the shield is mounted.
    if (isPending.current || (point && isShielded(point))) return;
    if (point) showShield(point);
    const result = onPress?.(event);
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => (isPending.current = false));
  };
}

/**
 * An invisible view over the latest press, which takes the second tap of a double tap. Guarding
 * each control is not enough: the first tap can move another row, tab or backdrop under the finger.
 */
export function TapShield(): ReactElement | null {
  const center = useShieldStore((state) => state.center);
  if (!center) return null;
  const position = { left: center.x - SHIELD_RADIUS, top: center.y - SHIELD_RADIUS };
  return <View collapsable={false} style={[styles.shield, position]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
