import {Controller} from 'react-hook-form';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormField} from 'components/FormField';
import {FormLayout} from 'components/FormLayout';
import {ScreenHeader} from 'components/ScreenHeader';
import {SegmentedControl} from 'components/SegmentedControl';
import {TextButton} from 'components/TextButton';
import {inputLimits} from 'data/api/generated/inputLimits';
import {getPostFields} from 'data/redux/drafts/postDraft';
import {Notice} from 'features/posts/Notice';
import {RulesSheet} from 'features/posts/RulesSheet';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import {validateLength} from 'utils/validation';
import {ImagesField} from './ImagesField';
import {LinkedArticleField} from './LinkedArticleField';
import {LockedOptions} from './LockedOptions';
import {PollOptionsField} from './PollOptionsField';
import {areOptionsLocked, type EditorSubject} from './editorSubject';
import {styles} from './styles';
import {usePostEditorViewModel} from './usePostEditorViewModel';

const LIMITS = inputLimits.CreatePostRequest;
const POST_TYPES = ['story', 'poll'] as const;

export function PostForm(subject: EditorSubject) {
  const {editedPost} = subject;
  const viewModel = usePostEditorViewModel(subject);
  const {control, type, isSubmitting, submitPost} = viewModel;
  const fieldProps = {control, isReadOnly: isSubmitting};
  const isLocked = areOptionsLocked(editedPost);

  return (
    <>
      <ScreenHeader
        title={translate(
          `community.editor.${editedPost ? 'editTitle' : 'createTitle'}`,
        )}
        backAction="close"
        actions={
          viewModel.hasDraft && (
            <TextButton
              label={translate('community.editor.discard')}
              disabled={isSubmitting}
              onPress={viewModel.confirmDiscard}
            />
          )
        }
      />
      <OfflineBanner detail={translate('community.editor.offlineDetail')} />
      <FormLayout
        scrollRef={viewModel.scrollRef}
        error={viewModel.formError}
        footer={
          <Button
            label={translate(
              `community.editor.${editedPost ? 'save' : 'publish'}`,
            )}
            disabled={!viewModel.isOnline}
            isLoading={isSubmitting}
            onPress={submitPost}
          />
        }>
        {viewModel.isRestored && (
          <Notice
            icon="history"
            color="highlight"
            message={translate('community.editor.draftRestored')}
          />
        )}
        {!editedPost && (
          <Controller
            control={control}
            name="type"
            render={({field}) => (
              <SegmentedControl
                options={POST_TYPES.map(value => ({
                  value,
                  label: translate(`community.types.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <LinkedArticleField {...fieldProps} />
        <FormField
          control={control}
          name="title"
          rules={{
            validate: (_title, draft) =>
              validateLength(draft.title, LIMITS.title),
          }}
          label={translate(`community.editor.titleLabels.${type}`)}
          placeholder={translate(`community.editor.titlePlaceholders.${type}`)}
          characterLimit={LIMITS.title.maxLength}
          readOnly={isSubmitting}
          // A long title wraps, but Return does not break its line.
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          style={styles.compactInput}
        />
        {type === 'poll' && !isLocked && <PollOptionsField {...fieldProps} />}
        {isLocked && (
          <LockedOptions options={getPostFields(editedPost).pollOptions} />
        )}
        <FormField
          control={control}
          name="body"
          rules={{
            validate: (_body, draft) => validateLength(draft.body, LIMITS.body),
          }}
          label={translate('community.editor.bodyLabel')}
          placeholder={translate(`community.editor.bodyPlaceholders.${type}`)}
          characterLimit={LIMITS.body.maxLength}
          readOnly={isSubmitting}
          multiline
          style={[styles.bodyInput, type === 'poll' && styles.compactInput]}
        />
        <ImagesField
          {...fieldProps}
          progressByFileName={viewModel.progressByFileName}
          onRetry={submitPost}
        />
      </FormLayout>
      <RulesSheet
        isVisible={viewModel.openSheet === 'rules'}
        onClose={viewModel.closeSheet}
        onAccepted={submitPost}
      />
      <ConfirmSheet
        title={translate('community.editor.discardTitle')}
        message={translate('community.editor.discardMessage')}
        confirmLabel={translate('community.editor.discardConfirm')}
        cancelLabel={translate('community.editor.keepDraft')}
        isVisible={viewModel.openSheet === 'discard'}
        onConfirm={viewModel.discardDraft}
        onClose={viewModel.closeSheet}
      />
    </>
  );
}
