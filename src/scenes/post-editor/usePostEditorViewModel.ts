import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard, type ScrollView} from 'react-native';
import {getErrorMessage} from 'data/api/errors';
import {setRequestError} from 'data/api/formErrors';
import type {Post} from 'data/api/generated/client';
import {selectIsOnline} from 'data/redux/device/slice';
import type {PostDraft} from 'data/redux/drafts/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useImageUpload} from 'features/media/useImageUpload';
import {isRulesError} from 'features/posts/permissions';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {showToast} from 'utils/toast';
import type {EditorSubject} from './postDraft';
import {useDraftForm} from './useDraftForm';
import {useSavePost} from './useSavePost';

export function usePostEditorViewModel(subject: EditorSubject) {
  const {editedPost} = subject;
  const navigation = useNavigation<SceneProps<'PostEditor'>['navigation']>();
  const requireSignIn = useRequireSignIn();
  const {form, hasDraft, isRestored, resetForm, deleteDraft} =
    useDraftForm(subject);
  const {uploadImages, progressByFileName} = useImageUpload();
  const savePost = useSavePost(editedPost);
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'rules' | 'discard' | null>(null);

  /** Returns null after a failure, which it shows beside the images. */
  async function uploadPickedImages({
    pickedImages,
  }: PostDraft): Promise<string[] | null> {
    if (pickedImages.length > 0) {
      // The images, and therefore their progress, are at the end of the form.
      scrollRef.current?.scrollToEnd({animated: false});
    }
    try {
      return await uploadImages(pickedImages);
    } catch (error) {
      form.setError('pickedImages', {
        message: translate('community.editor.uploadFailed', {
          reason: getErrorMessage(error),
        }),
      });
      return null;
    }
  }

  function closeEditor(post: Post) {
    if (editedPost) {
      navigation.goBack();
    } else {
      navigation.replace('PostDetail', {postId: post.id});
    }
  }

  async function publishDraft(draft: PostDraft) {
    Keyboard.dismiss();
    const uploadedUrls = await uploadPickedImages(draft);
    if (!uploadedUrls) {
      return;
    }
    try {
      const post = await savePost(draft, uploadedUrls);
      deleteDraft();
      showToast(
        translate(`community.editor.${editedPost ? 'saved' : 'published'}`),
      );
      if (navigation.isFocused()) {
        closeEditor(post);
      }
    } catch (error) {
      if (isRulesError(error)) {
        setOpenSheet('rules');
      } else {
        setRequestError(form, error);
      }
    }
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
    submitPost: () => requireSignIn(() => form.handleSubmit(publishDraft)()),
  };
}
