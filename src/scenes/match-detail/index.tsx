import {artwork} from 'assets';
import {Gradient} from 'components/Gradient';
import {Picture} from 'components/Picture';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {formatRound} from 'features/matches/labels';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {MatchContent} from './MatchContent';
import {MatchDetailSkeleton} from './MatchDetailSkeleton';
import {ShareMatchButton} from './ShareMatchButton';
import {styles} from './styles';
import {useMatchDetailViewModel} from './useMatchDetailViewModel';

export function MatchDetailScene({route}: SceneProps<'MatchDetail'>) {
  const {match, ...model} = useMatchDetailViewModel(route.params.matchId);
  return (
    <Screen
      background={
        match && (
          <Picture
            artwork={artwork[match.tournament.surface].stadium}
            style={styles.background}>
            <Gradient name="headerScrim" direction="vertical" />
          </Picture>
        )
      }>
      <ScreenHeader
        title={match && formatRound(match.round)}
        actions={match && <ShareMatchButton match={match} />}
      />
      {match ? (
        <MatchContent match={match} {...model} />
      ) : (
        <QueryFallback
          query={model.query}
          skeleton={<MatchDetailSkeleton hasHero />}
          notFound={
            <NotFoundState
              title={translate('scores.detail.notFoundTitle')}
              message={translate('scores.detail.notFoundMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
