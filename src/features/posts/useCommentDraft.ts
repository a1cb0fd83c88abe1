import {
  deleteCommentDraft,
  saveCommentDraft,
  selectCommentDraft,
} from 'data/redux/drafts/slice';
import {useAppSelector, useAppStore} from 'data/redux/hooks';

/** The text of a comment field. It is stored as a draft while it differs from `initialBody`. */
export function useCommentDraft(key: string, initialBody = '') {
  const store = useAppStore();
  const draft = useAppSelector(state => selectCommentDraft(state, key));

  function setBody(body: string) {
    store.dispatch(
      body === initialBody
        ? deleteCommentDraft(key)
        : saveCommentDraft(key, body),
    );
  }

  /** A request outlives its field. Text typed in a reopened field stays, with a new id. */
  function deleteSentDraft(sentBody: string) {
    const storedDraft = selectCommentDraft(store.getState(), key);
    store.dispatch(deleteCommentDraft(key));
    if (storedDraft && storedDraft.body !== sentBody) {
      setBody(storedDraft.body);
    }
  }

  return {body: draft?.body ?? initialBody, setBody, deleteSentDraft};
}
