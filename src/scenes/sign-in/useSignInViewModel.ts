import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useRequestSignInCodeMutation} from 'data/api/accountApi';
import type {Session, SignInChallenge} from 'data/api/generated/client';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {selectStoredMember} from 'data/redux/account/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {signIn} from 'data/redux/session/thunks';
import {closeSignInPrompt} from 'features/sign-in/useRequireSignIn';
import {useHardwareBack} from 'utils/useHardwareBack';

export interface EmailChallenge extends SignInChallenge {
  email: string;
}

type Step = 'email' | 'code' | 'name';

export function useSignInViewModel() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectCurrentMember);
  const storedMember = useAppSelector(selectStoredMember);
  const [sendCodeRequest] = useRequestSignInCodeMutation();
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const [reachedStep, setStep] = useState<Step>('email');
  // A 401 at the last step restarts the flow.
  const step = reachedStep === 'name' && !member ? 'email' : reachedStep;

  useEffect(
    () => () => {
      dispatch(closeSignInPrompt());
    },
    [dispatch],
  );

  useHardwareBack(isFocused && step === 'code', changeEmail);

  function changeEmail() {
    setStep('email');
  }

  function closePrompt() {
    // The user can close the scene while a request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function requestCode(email: string) {
    const request = sendCodeRequest({signInCodeRequest: {email}});
    setChallenge({...(await request.unwrap()), email});
  }

  async function submitEmail(email: string) {
    // A second request for the same address would invalidate the code that is already on its way.
    if (email.toLowerCase() !== challenge?.email.toLowerCase()) {
      await requestCode(email);
    }
    setStep('code');
  }

  async function acceptSession(session: Session) {
    await dispatch(signIn(session));
    if (session.member.hasGeneratedName) {
      setStep('name');
      setChallenge(null);
    } else {
      closePrompt();
    }
  }

  return {
    step,
    challenge,
    member,
    hasSessionExpired: storedMember !== null && member === null,
    initialEmail: challenge?.email ?? storedMember?.email ?? '',
    submitEmail,
    requestCode,
    changeEmail,
    acceptSession,
    closePrompt,
  };
}
