import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {selectStoredMember} from 'data/redux/account/slice';
import {
  deletePostDraft,
  savePostDraft,
  selectPostDraft,
  type PostDraft,
} from 'data/redux/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useImagePicker} from 'features/media/useImagePicker';
import {
  createPostDraft,
  getDraftKey,
  hasUnsavedChanges,
  type EditorSubject,
} from './postDraft';

/** A form that starts from the stored draft of `subject`, and stores every change. */
export function useDraftForm(subject: EditorSubject) {
  const dispatch = useAppDispatch();
  const {deleteImages} = useImagePicker();
  const key = getDraftKey(subject);
  const storedDraft = useAppSelector(state => selectPostDraft(state, key));
  const memberId = useAppSelector(state => selectStoredMember(state)?.id);
  const authorIdRef = useRef(memberId);
  const [defaultValues] = useState(
    () => storedDraft ?? createPostDraft(subject),
  );
  const [isRestored, setRestored] = useState(storedDraft !== undefined);
  const form = useForm<PostDraft>({defaultValues});

  function resetForm() {
    form.reset(createPostDraft(subject));
    setRestored(false);
  }

  function deleteDraft() {
    deleteImages(form.getValues('pickedImages'));
    dispatch(deletePostDraft(key));
  }

  const storeDraft = useEffectEvent((values: PostDraft) => {
    dispatch(
      hasUnsavedChanges(values, subject.editedPost)
        ? // The store freezes what it receives, and the form mutates `values`.
          savePostDraft({key, draft: {...values}})
        : deletePostDraft(key),
    );
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback({values, type}) {
          if (type === 'change') {
            storeDraft(values);
          }
        },
      }),
    [form],
  );

  // After a 401, a different member can sign in above the open form.
  const handleMemberChange = useEffectEvent(resetForm);
  useEffect(() => {
    if (authorIdRef.current && authorIdRef.current !== memberId) {
      handleMemberChange();
    }
    authorIdRef.current = memberId;
  }, [memberId]);

  return {
    form,
    hasDraft: storedDraft !== undefined,
    isRestored,
    resetForm,
    deleteDraft,
  };
}
