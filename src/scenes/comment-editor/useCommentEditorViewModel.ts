import {useState} from 'react';
import {getErrorMessage} from 'data/api/errors';
import {inputLimits} from 'data/api/generated/inputLimits';
import {useEditCommentMutation} from 'data/api/postsApi';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useCommentDraft} from 'features/posts/useCommentDraft';
import {useSubmitErrorHandler} from 'features/posts/useSubmitErrorHandler';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {showToast} from 'utils/toast';
import {validateLength} from 'utils/validation';

const BODY_LIMITS = inputLimits.EditCommentRequest.body;

export function useCommentEditorViewModel({
  navigation,
  route,
}: SceneProps<'CommentEditor'>) {
  const {commentId} = route.params;
  const {body, setBody, deleteSentDraft} = useCommentDraft(
    commentId,
    route.params.body,
  );
  const [editComment, {isLoading}] = useEditCommentMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isOnline = useAppSelector(selectIsOnline);
  const requireSignIn = useRequireSignIn();
  const handleSubmitError = useSubmitErrorHandler({
    itemType: 'comment',
    resubmitForm: sendEdit,
  });

  async function sendEdit() {
    const {error} = await editComment({commentId, editCommentRequest: {body}});
    if (error) {
      handleSubmitError(error, () => setErrorMessage(getErrorMessage(error)));
      return;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    deleteSentDraft(body);
    showToast(translate('community.editor.saved'));
  }

  return {
    body,
    characterLimit: BODY_LIMITS.maxLength,
    errorMessage,
    isOnline,
    isSaving: isLoading,
    changeBody(text: string) {
      setBody(text);
      setErrorMessage(undefined);
    },
    saveComment() {
      const lengthError = validateLength(body, BODY_LIMITS);
      setErrorMessage(lengthError);
      if (!lengthError) {
        requireSignIn(sendEdit);
      }
    },
  };
}
