import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

import { openFormulaPlanForm } from './formulaRoutes';

const useRequestStore = create(() => ({ isRequested: false }));

/** For Setup, which closes before the form's route exists. */
export function requestFormulaPlanForm(): void {
  useRequestStore.setState({ isRequested: true });
}

/** Opens the form that Setup requested, once the calling screen is in front. */
export function useRequestedFormulaPlanForm(): void {
  const isRequested = useRequestStore((state) => state.isRequested);
  useFocusEffect(
    useCallback(() => {
      if (!isRequested) return;
      useRequestStore.setState({ isRequested: false });
      openFormulaPlanForm();
    }, [isRequested]),
  );
}
