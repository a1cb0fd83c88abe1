import {
  deleteCommentDraft,
  saveCommentDraft,
  selectCommentDraft,
} from 'data/redux/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';

/** The text of a comment field. It is stored as a draft while it differs from `initialBody`. */
export function useCommentDraft(key: string, initialBody = '') {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectCommentDraft(state, key));

  function deleteDraft() {
    dispatch(deleteCommentDraft(key));
  }

  function setBody(body: string) {
    if (body === initialBody) {
      deleteDraft();
    } else {
      dispatch(saveCommentDraft(key, body));
    }
  }

  return {
    body: draft?.body ?? initialBody,
    setBody,
    deleteDraft,
  };
}
