import {useState} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {useTopicSearch} from 'features/topics/useTopicSearch';
import {translate} from 'i18n';
import {useHardwareBack} from 'utils/useHardwareBack';

export function useTopicsStepViewModel() {
  const [input, setInput] = useState('');
  const search = useTopicSearch(input);
  const topicCount = useAppSelector(selectFollowedTopicIds).length;
  const canContinue = topicCount > 0;
  const continueLabel = canContinue
    ? translate('onboarding.topics.continue', {topicCount})
    : translate('onboarding.topics.selectionRequired');

  const clearInput = () => setInput('');
  useHardwareBack(search.isActive, clearInput);

  return {input, setInput, clearInput, search, canContinue, continueLabel};
}
