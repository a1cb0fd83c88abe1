import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useUpdateOwnProfileMutation} from 'data/api/accountApi';
import {setRequestError} from 'data/api/formErrors';
import type {Account} from 'data/api/generated/client';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useImagePicker} from 'features/media/useImagePicker';
import {useImageUpload} from 'features/media/useImageUpload';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

interface ProfileValues {
  displayName: string;
  avatarUrl: string | null;
  /** The file name of a picked photo, which replaces `avatarUrl` on save. */
  file: string | null;
}

export function useEditProfileViewModel(member: Account) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useAppSelector(selectIsOnline);
  const {pickImages, getImageUri, deleteImages} = useImagePicker();
  const {uploadImages} = useImageUpload();
  const [updateProfile, {isSuccess: isSaved}] = useUpdateOwnProfileMutation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  const form = useForm<ProfileValues>({
    defaultValues: {
      displayName: member.displayName,
      avatarUrl: member.avatarUrl,
      file: null,
    },
  });
  const {control} = form;
  const {dirtyFields, errors, isDirty, isSubmitting} = form.formState;
  const [avatarUrl, fileName] = useWatch({
    control,
    name: ['avatarUrl', 'file'],
  });

  const deletePhoto = useEffectEvent((name: string) =>
    deleteImages([{fileName: name}]),
  );
  useEffect(
    () => (fileName ? () => deletePhoto(fileName) : undefined),
    [fileName],
  );

  usePreventRemove(isDirty && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      showToast(translate('account.edit.saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function replacePhoto(name: string | null) {
    form.setValue('file', name, {shouldDirty: true});
    form.setValue('avatarUrl', null, {shouldDirty: true});
    form.clearErrors(['file', 'avatarUrl']);
  }

  async function pickPhoto() {
    const [image] = await pickImages(1);
    if (image) {
      replacePhoto(image.fileName);
    }
  }

  async function sendChanges({displayName}: ProfileValues) {
    try {
      const [uploadedUrl = null] = await uploadImages(
        fileName ? [{fileName}] : [],
      );
      const profileUpdateRequest = {
        ...(dirtyFields.displayName && {displayName}),
        ...((fileName || dirtyFields.avatarUrl) && {avatarUrl: uploadedUrl}),
      };
      await updateProfile({profileUpdateRequest}).unwrap();
    } catch (error) {
      setRequestError(form, error);
    }
  }

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    control,
    photoUrl: fileName ? getImageUri({fileName}) : avatarUrl,
    photoError: (errors.file ?? errors.avatarUrl)?.message,
    formError: errors.root?.message,
    canSave: isDirty && isOnline,
    isSubmitting,
    isConfirmingDiscard: blockedAction !== undefined,
    pickPhoto,
    removePhoto: () => replacePhoto(null),
    saveProfile: () => {
      // Validation clears only the errors of registered inputs, and the photo is not one.
      form.clearErrors();
      requireSignIn(() => form.handleSubmit(sendChanges)());
    },
    discardChanges,
    keepEditing: () => setBlockedAction(undefined),
  };
}
