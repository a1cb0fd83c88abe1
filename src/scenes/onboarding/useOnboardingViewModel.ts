import {useState} from 'react';
import {useAppDispatch} from 'data/redux/hooks';
import {completeOnboarding} from 'data/redux/settings/slice';
import {useNotificationPermission} from 'features/notifications/useNotificationPermission';
import {useHardwareBack} from 'utils/useHardwareBack';
import type {OnboardingStep} from './StepLayout';

export function useOnboardingViewModel() {
  const dispatch = useAppDispatch();
  const {requestPermission} = useNotificationPermission();
  const [step, setStep] = useState<OnboardingStep>('topics');
  const [isRequestingPermission, setRequestingPermission] = useState(false);

  const showTopicsStep = () => setStep('topics');
  const finishOnboarding = () => dispatch(completeOnboarding());
  useHardwareBack(step === 'notifications', showTopicsStep);

  /** Onboarding ends whichever way the user answers the system prompt. */
  async function allowNotifications() {
    setRequestingPermission(true);
    await requestPermission();
    finishOnboarding();
  }

  return {
    step,
    showTopicsStep,
    showNotificationsStep: () => setStep('notifications'),
    isRequestingPermission,
    allowNotifications,
    finishOnboarding,
  };
}
