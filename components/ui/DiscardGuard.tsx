import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}

export interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a save or a delete, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the back button or the back gesture removes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <DiscardDialog
        isVisible={blockedAction !== null}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
