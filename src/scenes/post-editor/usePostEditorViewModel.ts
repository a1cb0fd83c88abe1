import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard, type ScrollView} from 'react-native';
import {getErrorMessage} from 'data/api/errors';
import {setRequestError} from 'data/api/formErrors';
import type {Post} from 'data/api/generated/client';
import {selectIsOnline} from 'data/redux/device/slice';
import type {PostDraft} from 'data/redux/drafts/postDraft';
import {useAppSelector} from 'data/redux/hooks';
import {useImageUpload} from 'features/media/useImageUpload';
import {isRulesError} from 'features/posts/permissions';
import {useSubmitErrorHandler} from 'features/posts/useSubmitErrorHandler';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {showToast} from 'utils/toast';
import type {EditorSubject} from './editorSubject';
import {useDraftForm} from './useDraftForm';
import {useSavePost} from './useSavePost';

export function usePostEditorViewModel(subject: EditorSubject) {
  const {editedPost} = subject;
  const navigation = useNavigation<SceneProps<'PostEditor'>['navigation']>();
  const requireSignIn = useRequireSignIn();
  const {form, hasDraft, isRestored, resetForm, deleteDraft} =
    useDraftForm(subject);
  const {uploadImages, progressByFileName} = useImageUpload();
  const savePost = useSavePost(editedPost, isRestored);
  const handleSubmitError = useSubmitErrorHandler({
    itemType: 'post',
    resubmitForm: submitPost,
  });
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'rules' | 'discard' | null>(null);

  function closeEditor(post: Post) {
    deleteDraft();
    showToast(
      translate(`community.editor.${editedPost ? 'saved' : 'published'}`),
    );
    // The member can leave while the request is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (editedPost) {
      navigation.goBack();
    } else {
      navigation.replace('PostDetail', {postId: post.id});
    }
  }

  function showError(error: unknown, isUploadError: boolean) {
    if (isRulesError(error)) {
      setOpenSheet('rules');
    } else if (isUploadError) {
      form.setError('pickedImages', {
        message: translate('community.editor.uploadFailed', {
          reason: getErrorMessage(error),
        }),
      });
    } else {
      setRequestError(form, error);
      if (form.getFieldState('linkedArticleId').invalid) {
        scrollRef.current?.scrollTo({y: 0, animated: false});
      }
    }
  }

  async function publishDraft(draft: PostDraft) {
    Keyboard.dismiss();
    if (draft.pickedImages.length > 0) {
      // The images, and therefore their progress, are at the end of the form.
      scrollRef.current?.scrollToEnd({animated: false});
    }
    let uploadedUrls: string[] | undefined;
    try {
      uploadedUrls = await uploadImages(draft.pickedImages);
      closeEditor(await savePost(draft, uploadedUrls));
    } catch (error) {
      handleSubmitError(error, () =>
        showError(error, uploadedUrls === undefined),
      );
    }
  }

  function submitPost() {
    requireSignIn(() => form.handleSubmit(publishDraft)());
  }

  return {
    control: form.control,
    type: useWatch({control: form.control, name: 'type'}),
    formError: form.formState.errors.root?.message,
    isSubmitting: form.formState.isSubmitting,
    isOnline: useAppSelector(selectIsOnline),
    hasDraft,
    isRestored,
    progressByFileName,
    scrollRef,
    openSheet,
    closeSheet: () => setOpenSheet(null),
    confirmDiscard: () => setOpenSheet('discard'),
    discardDraft() {
      deleteDraft();
      resetForm();
      setOpenSheet(null);
    },
    submitPost,
  };
}
