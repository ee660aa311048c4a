import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

interface OverlayState {
  /** The number of open sheets, dialogs and menus. */
  overlayCount: number;
  /** The height of the focused screen's bottom controls, above the safe area. */
  toastClearance: number;
}

export const useOverlayStore = create<OverlayState>(() => ({ overlayCount: 0, toastClearance: 0 }));

/** Counts an overlay as open until the returned function is called. */
export function registerOverlay(): () => void {
  useOverlayStore.setState((state) => ({ overlayCount: state.overlayCount + 1 }));
  return () => useOverlayStore.setState((state) => ({ overlayCount: state.overlayCount - 1 }));
}

/** Keeps toasts `height` points above the safe area while the calling screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(useCallback(() => useOverlayStore.setState({ toastClearance: height }), [height]));
}
