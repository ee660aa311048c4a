import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

interface OverlayState {
  /** The open sheets, dialogs and menus, topmost last. */
  overlayIds: readonly string[];
  /** The height of the focused screen's bottom controls, above the safe area. */
  toastClearance: number;
  /** The height of the visible toast with its margin, or 0. */
  toastHeight: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  overlayIds: [],
  toastClearance: 0,
  toastHeight: 0,
}));

/** Counts an overlay as open until the returned function is called. */
export function registerOverlay(id: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((other) => other !== id),
    }));
}

export function useHasOverlay(): boolean {
  return useOverlayStore((state) => state.overlayIds.length > 0);
}

/** Keeps toasts `height` points above the safe area while the calling screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(useCallback(() => useOverlayStore.setState({ toastClearance: height }), [height]));
}

/** A screen ends its content this far above its bottom controls, so that a toast covers nothing. */
export function useToastHeight(): number {
  return useOverlayStore((state) => (state.overlayIds.length > 0 ? 0 : state.toastHeight));
}
