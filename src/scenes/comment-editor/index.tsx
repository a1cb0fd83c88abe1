import {Button} from 'components/Button';
import {FormLayout} from 'components/FormLayout';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {TextField} from 'components/TextField';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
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
      <FormLayout
        footer={
          <Button
            label={translate('community.editor.save')}
            disabled={!viewModel.isOnline}
            isLoading={viewModel.isSaving}
            onPress={viewModel.saveComment}
          />
        }>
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
      </FormLayout>
    </Screen>
  );
}
