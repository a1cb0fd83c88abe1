import {HttpStatusCode} from 'axios';
import moment from 'moment';
import {useState} from 'react';
import {useVerifySignInCodeMutation} from 'data/api/accountApi';
import {getErrorMessage, hasErrorStatus} from 'data/api/errors';
import type {Session} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {CODE_LENGTH, parseCodeInput} from './parseCodeInput';
import type {EmailChallenge} from './useSignInViewModel';

const SECOND_MS = 1000;

export interface CodeFormOptions {
  challenge: EmailChallenge;
  onResend: (email: string) => Promise<void>;
  onVerified: (session: Session) => Promise<void>;
}

/** The state of one emailed code. The sixth digit submits it. */
export function useCodeForm({
  challenge,
  onResend,
  onVerified,
}: CodeFormOptions) {
  const {email} = challenge;
  const now = useServerTime(SECOND_MS);
  const [sendVerification] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isPending, setPending] = useState(false);
  const [isRevoked, setRevoked] = useState(false);

  const isPastExpiry = now >= Date.parse(challenge.expiresAt);
  const resendSeconds = Math.ceil(
    (Date.parse(challenge.resendAt) - now) / SECOND_MS,
  );

  async function verifyCode(completeCode: string) {
    setPending(true);
    setError(undefined);
    try {
      const codeVerificationRequest = {email, code: completeCode};
      await onVerified(
        await sendVerification({codeVerificationRequest}).unwrap(),
      );
    } catch (cause) {
      setError(getErrorMessage(cause));
      const isGone = hasErrorStatus(cause, HttpStatusCode.Gone);
      // After any other failure the code can still be right, so it stays for a retry.
      if (isGone || hasErrorStatus(cause, HttpStatusCode.UnprocessableEntity)) {
        setCode('');
        setRevoked(isGone);
      }
    }
    setPending(false);
  }

  function changeCode(text: string) {
    const nextCode = parseCodeInput(text, code);
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) {
      verifyCode(code);
    } else {
      setError(translate('signIn.code.incomplete'));
    }
  }

  async function resendCode() {
    setPending(true);
    try {
      await onResend(email);
      showToast(translate('signIn.code.resent'));
    } catch (cause) {
      showToast(getErrorMessage(cause));
    }
    setPending(false);
  }

  return {
    code,
    error: isPastExpiry ? translate('signIn.code.expired') : error,
    isExpired: isPastExpiry || isRevoked,
    isPending,
    canResend: resendSeconds <= 0,
    resendLabel:
      resendSeconds > 0
        ? translate('signIn.code.resendCountdown', {
            time: moment.utc(resendSeconds * SECOND_MS).format('m:ss'),
          })
        : translate('signIn.code.resend'),
    changeCode,
    submitCode,
    resendCode,
  };
}
