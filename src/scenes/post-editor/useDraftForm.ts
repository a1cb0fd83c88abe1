import {useNavigation} from '@react-navigation/native';
import {addListener, removeListener} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {PostDraft} from 'data/redux/drafts/postDraft';
import {
  deletePostDraft,
  savePostDraft,
  selectPostDraft,
} from 'data/redux/drafts/slice';
import {useAppSelector, useAppStore} from 'data/redux/hooks';
import {clearMemberData} from 'data/redux/session/actions';
import {useImagePicker} from 'features/media/useImagePicker';
import {
  createPostDraft,
  getDraftKey,
  hasUnsavedChanges,
  type EditorSubject,
} from './editorSubject';

/** A form that starts from the stored draft of `subject`, and stores every change. */
export function useDraftForm(subject: EditorSubject) {
  const navigation = useNavigation();
  const store = useAppStore();
  const {deleteImages} = useImagePicker();
  const key = getDraftKey(subject);
  const storedDraft = useAppSelector(state => selectPostDraft(state, key));
  const [defaultValues] = useState(
    () => storedDraft ?? createPostDraft(subject),
  );
  const [isRestored, setRestored] = useState(storedDraft !== undefined);
  const form = useForm<PostDraft>({defaultValues});
  const {isSubmitted, isSubmitting} = form.formState;

  function resetForm() {
    form.reset(createPostDraft(subject));
    setRestored(false);
  }

  function deleteDraft() {
    const {idByType, pickedImages} = form.getValues();
    deleteImages(pickedImages);
    // A request outlives its editor, so `key` can already hold a later draft.
    if (
      selectPostDraft(store.getState(), key)?.idByType.story === idByType.story
    ) {
      store.dispatch(deletePostDraft(key));
    }
  }

  const storeDraft = useEffectEvent((values: PostDraft) => {
    store.dispatch(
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
    const listener = {
      actionCreator: clearMemberData,
      effect: () => handleMemberChange(),
    };
    store.dispatch(addListener(listener));
    return () => {
      store.dispatch(removeListener(listener));
    };
  }, [store]);

  // An editor above this one can change the draft, and a closed editor's request can publish it.
  const adoptStoredDraft = useEffectEvent((draft?: PostDraft) => {
    const isCovered = !navigation.isFocused();
    const hasOwnRequest = isSubmitting || isSubmitted;
    const isDeleted =
      !draft && hasUnsavedChanges(form.getValues(), subject.editedPost);
    if (draft && isCovered) {
      form.reset(draft);
    } else if (isDeleted && (isCovered || !hasOwnRequest)) {
      resetForm();
    }
  });
  useEffect(() => adoptStoredDraft(storedDraft), [storedDraft]);

  return {
    form,
    hasDraft: storedDraft !== undefined,
    isRestored,
    resetForm,
    deleteDraft,
  };
}
