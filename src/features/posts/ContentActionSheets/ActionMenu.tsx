import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Divider} from 'components/Divider';
import {MenuRow} from 'components/MenuRow';
import {Text} from 'components/Text';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import {isEditable} from '../permissions';
import type {ContentActions, ContentTarget} from '../useContentActions';
import {useMemberBlock} from '../useMemberBlock';
import {styles} from './styles';

interface ActionMenuProps extends Pick<ContentActions, 'setOpenSheet'> {
  target: ContentTarget;
  onAuthorBlocked?: () => void;
}

function AuthorActions({target: {type, item}, setOpenSheet}: ActionMenuProps) {
  const navigation = useNavigation();
  const now = useServerTime();

  function openEditor() {
    setOpenSheet(null);
    if (type === 'post') {
      navigation.navigate('PostEditor', {postId: item.id});
    } else {
      navigation.navigate('CommentEditor', {
        commentId: item.id,
        body: item.body,
      });
    }
  }

  return (
    <>
      {item.status === 'visible' && (
        <MenuRow
          icon="pencil-outline"
          label={translate(`community.actions.${type}.edit`)}
          description={translate('community.actions.editWindow')}
          disabled={!isEditable(item, now)}
          onPress={openEditor}
        />
      )}
      <MenuRow
        icon="trash-can-outline"
        label={translate(`community.actions.${type}.delete`)}
        isDestructive
        onPress={() => setOpenSheet('delete')}
      />
    </>
  );
}

function ReaderActions({
  target: {type, item},
  setOpenSheet,
  onAuthorBlocked,
}: ActionMenuProps) {
  const member = useAppSelector(selectCurrentMember);
  const requireSignIn = useRequireSignIn();
  const {blockMember} = useMemberBlock();
  const {author} = item;

  return (
    <>
      <MenuRow
        icon="flag-outline"
        label={translate(`community.report.titles.${type}`)}
        description={translate('community.actions.reportDescription')}
        onPress={() => {
          setOpenSheet(null);
          requireSignIn(() => setOpenSheet('report'));
        }}
      />
      {member?.role === 'moderator' && (
        <MenuRow
          icon="eye-off-outline"
          label={translate(`community.actions.${type}.hide`)}
          description={translate('community.actions.hideDescription')}
          onPress={() => setOpenSheet('hide')}
        />
      )}
      {author && (
        <MenuRow
          icon="account-cancel-outline"
          label={translate('community.memberBlock.block', {
            name: author.displayName,
          })}
          description={translate('community.memberBlock.description')}
          isDestructive
          onPress={() => {
            setOpenSheet(null);
            blockMember(author, onAuthorBlocked);
          }}
        />
      )}
    </>
  );
}

export function ActionMenu(props: ActionMenuProps) {
  const {type, item} = props.target;
  return (
    <>
      <Text variant="subheading" numberOfLines={2} style={styles.title}>
        {type === 'post' ? item.title : item.body}
      </Text>
      <Divider />
      <View style={styles.rows}>
        {item.isOwn ? (
          <AuthorActions {...props} />
        ) : (
          <ReaderActions {...props} />
        )}
      </View>
    </>
  );
}
