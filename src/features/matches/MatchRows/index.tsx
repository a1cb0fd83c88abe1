import {Fragment} from 'react';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import type {Match} from 'data/api/generated/client';
import {MatchRow} from '../MatchRow';
import {MatchRowSkeleton} from '../MatchRowSkeleton';
import {styles} from './styles';

interface MatchRowsProps {
  matches: Match[];
  /** Selects the matches whose players spoiler-free mode masks too. */
  isLaterRound?: (match: Match) => boolean;
}

/** A card with a short list of matches from any tournaments. It includes the screen margin. */
export function MatchRows({matches, isLaterRound}: MatchRowsProps) {
  return (
    <Card
      hasGlow={matches.some(match => match.status === 'live')}
      style={styles.card}>
      {matches.map((match, index) => (
        <Fragment key={match.id}>
          {index > 0 && <Divider />}
          <MatchRow
            match={match}
            isLaterRound={isLaterRound?.(match)}
            hasTournamentName
          />
        </Fragment>
      ))}
    </Card>
  );
}

/** Place it inside a `Skeleton`. */
export function MatchRowsSkeleton({count}: {count: number}) {
  return (
    <Card style={styles.card}>
      {Array.from({length: count}, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <MatchRowSkeleton />
        </Fragment>
      ))}
    </Card>
  );
}
