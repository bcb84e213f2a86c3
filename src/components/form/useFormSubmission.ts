import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';

import { playHaptic } from '../feedback/haptics';
import { useScreenNavigation } from '../navigation/useScreenNavigation';
import { useDialogs } from '../sheet/useDialogs';

export interface FormSubmission {
  errorMessage: string | undefined;
  showError: (message: string) => void;
  /**
   * Closes the form when `performWrite` returns true, and otherwise shows `failureMessage`. Calls
   * after a successful one do nothing, so a double tap writes once.
   */
  submitForm: (performWrite: () => boolean, failureMessage?: string) => void;
}

/** While `isDirty`, every other way of leaving the form asks before it discards the input. */
export function useFormSubmission(isDirty: boolean): FormSubmission {
  const { translate } = useLocalizer();
  const { requestConfirmation } = useDialogs();
  const { closeScreen } = useScreenNavigation();
  const navigation = useNavigation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSubmittedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      icon: 'create',
      title: translate('form.discardTitle'),
      message: translate('form.discardMessage'),
      confirmLabel: translate('form.discard'),
      cancelLabel: translate('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmittedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function showError(message: string): void {
    playHaptic('error');
    setErrorMessage(message);
  }

  function submitForm(performWrite: () => boolean, failureMessage?: string): void {
    if (isSubmittedRef.current) {
      return;
    }
    if (!performWrite()) {
      showError(failureMessage ?? translate('form.saveFailed'));
      return;
    }
    isSubmittedRef.current = true;
    Keyboard.dismiss();
    closeScreen();
  }

  return { errorMessage, showError, submitForm };
}
