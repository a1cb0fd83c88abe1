import {useState} from 'react';
import {View} from 'react-native';
import {TextButton} from 'components/TextButton';
import type {Poll} from 'data/api/generated/client';
import {translate} from 'i18n';
import {Notice} from '../Notice';
import {PollOptionRow} from './PollOptionRow';
import {isPollClosed} from './pollStatus';
import {styles} from './styles';

interface PollViewProps {
  poll: Poll;
  now: number;
  canVote: boolean;
  /** Tells a member who has voted how to change the vote. */
  hasChangeHint: boolean;
  onVote: (optionId: string) => void;
}

/** Results show after a vote, once the poll has closed, or on "See results". */
export function PollView({
  poll,
  now,
  canVote,
  hasChangeHint,
  onVote,
}: PollViewProps) {
  const [isRevealed, setRevealed] = useState(false);
  const isClosed = isPollClosed(poll, now);
  const hasVoted = poll.votedOptionId !== null;
  const isDisabled = isClosed || !canVote;

  return (
    <View style={styles.poll}>
      <View role="radiogroup" style={styles.poll}>
        {poll.options.map(option => (
          <PollOptionRow
            key={option.id}
            option={option}
            isSelected={option.id === poll.votedOptionId}
            isDisabled={isDisabled}
            hasResult={hasVoted || isClosed || isRevealed}
            onPress={() => onVote(option.id)}
          />
        ))}
      </View>
      {isClosed && (
        <Notice
          icon="lock-outline"
          message={translate('community.poll.closed')}
        />
      )}
      {hasVoted && hasChangeHint && !isDisabled && (
        <Notice
          icon="swap-vertical"
          message={translate('community.poll.changeHint')}
        />
      )}
      {!hasVoted && !isClosed && (
        <TextButton
          label={translate(
            `community.poll.${isRevealed ? 'hideResults' : 'showResults'}`,
          )}
          style={styles.resultsButton}
          onPress={() => setRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}
