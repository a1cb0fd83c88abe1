import {useState} from 'react';
import {Keyboard} from 'react-native';
import {getErrorMessage} from 'data/api/errors';
import {inputLimits} from 'data/api/generated/inputLimits';
import {
  useCreateCommentMutation,
  useEditCommentMutation,
} from 'data/api/postsApi';
import {selectCommentDraft, type CommentDraft} from 'data/redux/drafts/slice';
import {useAppStore} from 'data/redux/hooks';
import {isRulesError} from 'features/posts/permissions';
import {useCommentDraft} from 'features/posts/useCommentDraft';
import {useSubmitErrorHandler} from 'features/posts/useSubmitErrorHandler';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {formatNumber, translate} from 'i18n';
import {countCharacters} from 'utils/text';
import {validateLength} from 'utils/validation';

const BODY_LIMITS = inputLimits.CreateCommentRequest.body;
const COUNTER_MIN_LENGTH = BODY_LIMITS.maxLength * 0.8;

export function useCommentForm(
  postId: string,
  onSent: (commentId: string) => void,
) {
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const {body, setBody, deleteSentDraft} = useCommentDraft(postId);
  const [createComment] = useCreateCommentMutation();
  const [editComment] = useEditCommentMutation();
  const [isSending, setSending] = useState(false);
  const [isRulesVisible, setRulesVisible] = useState(false);
  const [requestError, setRequestError] = useState<string>();
  const handleSubmitError = useSubmitErrorHandler({
    itemType: 'comment',
    resubmitForm: sendDraft,
  });
  const length = countCharacters(body);
  const lengthError = validateLength(body, BODY_LIMITS);

  async function publishDraft(draft: CommentDraft) {
    const comment = await createComment({
      createCommentRequest: {...draft, postId},
    }).unwrap();
    // A retry returns the first attempt's comment, whose text the member may have changed since.
    if (comment.body !== draft.body.trim()) {
      await editComment({
        commentId: comment.id,
        editCommentRequest: {body: draft.body},
      }).unwrap();
    }
  }

  function showError(error: unknown) {
    if (isRulesError(error)) {
      setRulesVisible(true);
    } else {
      setRequestError(getErrorMessage(error));
    }
  }

  async function sendDraft() {
    // The draft can change while this call waits for sign-in.
    const draft = selectCommentDraft(store.getState(), postId);
    if (!draft) {
      return;
    }
    setSending(true);
    setRequestError(undefined);
    try {
      await publishDraft(draft);
      deleteSentDraft(draft.body);
      Keyboard.dismiss();
      onSent(draft.id);
    } catch (error) {
      handleSubmitError(error, () => showError(error));
    }
    setSending(false);
  }

  return {
    body,
    counter:
      length >= COUNTER_MIN_LENGTH
        ? translate('common.characterCount', {
            length: formatNumber(length),
            maxLength: formatNumber(BODY_LIMITS.maxLength),
          })
        : undefined,
    errorMessage: length > 0 ? (lengthError ?? requestError) : undefined,
    isValid: !lengthError,
    isSending,
    isRulesVisible,
    closeRules: () => setRulesVisible(false),
    changeBody(text: string) {
      setBody(text);
      setRequestError(undefined);
    },
    sendComment: () => requireSignIn(sendDraft),
  };
}
