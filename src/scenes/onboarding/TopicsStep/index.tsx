import {Button} from 'components/Button';
import {Logo} from 'components/Logo';
import {SearchField} from 'components/SearchField';
import {translate} from 'i18n';
import {StepLayout} from '../StepLayout';
import {SearchResults} from './SearchResults';
import {styles} from './styles';
import {Suggestions} from './Suggestions';
import {useTopicsStepViewModel} from './useTopicsStepViewModel';

export function TopicsStep({onContinue}: {onContinue: () => void}) {
  const {input, setInput, clearInput, search, canContinue, continueLabel} =
    useTopicsStepViewModel();
  return (
    <StepLayout
      step="topics"
      leading={<Logo />}
      // On a small phone, results need the heading's space while the keyboard is open.
      isHeadingHidden={search.isActive}
      footer={
        <Button
          label={continueLabel}
          disabled={!canContinue}
          onPress={onContinue}
        />
      }>
      <SearchField
        placeholder={translate('onboarding.topics.searchPlaceholder')}
        value={input}
        onChangeText={setInput}
        style={styles.inset}
      />
      {search.isActive ? (
        <SearchResults search={search} onClearSearch={clearInput} />
      ) : (
        <Suggestions />
      )}
    </StepLayout>
  );
}
