import {ScrollView} from 'react-native';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {TextField} from 'components/TextField';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {styles} from './styles';
import {useCommentEditorViewModel} from './useCommentEditorViewModel';

export function CommentEditorScene(props: SceneProps<'CommentEditor'>) {
  const viewModel = useCommentEditorViewModel(props);
  return (
    <Screen>
      <ScreenHeader
        title={translate('community.comments.editTitle')}
        backAction="close"
      />
      <OfflineBanner detail={translate('community.editor.offlineDetail')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <TextField
          autoFocus
          multiline
          label={translate('community.comments.field')}
          value={viewModel.body}
          error={viewModel.errorMessage}
          characterLimit={viewModel.characterLimit}
          readOnly={viewModel.isSaving}
          onChangeText={viewModel.changeBody}
        />
      </ScrollView>
      <Button
        label={translate('community.editor.save')}
        disabled={!viewModel.isOnline}
        isLoading={viewModel.isSaving}
        style={styles.saveButton}
        onPress={viewModel.saveComment}
      />
    </Screen>
  );
}
