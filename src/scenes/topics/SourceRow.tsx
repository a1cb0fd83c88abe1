import {AvatarRow} from 'components/AvatarRow';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {SourceLogo} from 'components/SourceLogo';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectBlockedSourceIds} from 'data/redux/preferences/slice';
import {
  blockSource,
  unblockSource,
} from 'features/source-blocking/sourceActions';
import {translate} from 'i18n';
import type {ListedSource} from './rows';

export function SourceRow({source}: {source: ListedSource}) {
  const dispatch = useAppDispatch();
  const isBlocked = useAppSelector(state =>
    selectBlockedSourceIds(state).includes(source.id),
  );
  const action = isBlocked ? 'unblock' : 'block';

  return (
    <AvatarRow
      avatar={<SourceLogo source={source} size={ROW_AVATAR_SIZE} />}
      title={source.name}
      detail={source.kind && translate(`topics.sourceKinds.${source.kind}`)}
      trailing={
        <Chip
          label={translate(`topics.${action}`)}
          aria-label={translate(`topics.actionLabels.${action}`, {
            name: source.name,
          })}
          leading={
            !isBlocked && <Icon name="cancel" size={16} color="primaryText" />
          }
          onPress={() =>
            dispatch(isBlocked ? unblockSource(source) : blockSource(source))
          }
        />
      }
    />
  );
}
