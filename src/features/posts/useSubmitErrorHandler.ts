import {useEffect, useRef} from 'react';
import {getErrorMessage, isUnauthorizedError} from 'data/api/errors';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

interface SubmitErrorOptions {
  itemType: 'post' | 'comment';
  /** Runs once the member has signed in again after a 401. */
  resubmitForm: () => void;
}

/**
 * Returns a function that handles a failed submit. It calls `showError` for an error that the form
 * must show. If the member has closed the form, a toast reports the error instead.
 */
export function useSubmitErrorHandler({
  itemType,
  resubmitForm,
}: SubmitErrorOptions): (error: unknown, showError: () => void) => void {
  const requireSignIn = useRequireSignIn();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (error, showError) => {
    if (!isMountedRef.current) {
      showToast(
        translate(`community.sendFailed.${itemType}`, {
          reason: getErrorMessage(error),
        }),
      );
    } else if (isUnauthorizedError(error)) {
      requireSignIn(resubmitForm);
    } else {
      showError();
    }
  };
}
