import {useAppDispatch} from 'data/redux/hooks';
import {completeOnboarding} from 'data/redux/settings/slice';

export function useOnboardingViewModel() {
  const dispatch = useAppDispatch();
  return {finishOnboarding: () => dispatch(completeOnboarding())};
}
