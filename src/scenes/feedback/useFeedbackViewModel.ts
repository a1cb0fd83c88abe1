import {HttpStatusCode} from 'axios';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {useSendFeedbackMutation} from 'data/api/accountApi';
import {hasErrorStatus} from 'data/api/errors';
import {setRequestError} from 'data/api/formErrors';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {selectIsOnline} from 'data/redux/device/slice';
import {
  clearFeedbackDraft,
  selectFeedbackDraft,
  updateFeedbackDraft,
} from 'data/redux/feedbackDraft/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useImagePicker} from 'features/media/useImagePicker';
import {useImageUpload} from 'features/media/useImageUpload';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';

export function useFeedbackViewModel() {
  const dispatch = useAppDispatch();
  const version = useDependencies().deviceInfo.getAppVersion();
  const draft = useAppSelector(selectFeedbackDraft);
  const member = useAppSelector(selectCurrentMember);
  const isOnline = useAppSelector(selectIsOnline);
  const {pickImages, getImageUri, deleteImages} = useImagePicker();
  const {uploadImages, progressByFileName} = useImageUpload();
  const [sendFeedback] = useSendFeedbackMutation();
  const [isSent, setSent] = useState(false);

  const {message, screenshot} = draft;
  const screenshots = screenshot ? [screenshot] : [];
  // `file` is the field that the server names when it refuses an upload.
  const form = useForm({values: {message, file: screenshot?.fileName ?? ''}});
  const {errors, isSubmitting} = form.formState;

  async function addScreenshot() {
    const [image = null] = await pickImages(1);
    dispatch(updateFeedbackDraft({screenshot: image}));
  }

  function removeScreenshot() {
    dispatch(updateFeedbackDraft({screenshot: null}));
    deleteImages(screenshots);
  }

  async function sendDraft() {
    const id = draft.id ?? createUuid();
    dispatch(updateFeedbackDraft({id}));
    try {
      const [screenshotUrl] = await uploadImages(screenshots);
      await sendFeedback({
        feedbackRequest: {id, message, appVersion: version, screenshotUrl},
      }).unwrap();
      setSent(true);
      dispatch(clearFeedbackDraft());
      deleteImages(screenshots);
    } catch (error) {
      // An attempt from another session arrived, so this id can never be used again.
      if (hasErrorStatus(error, HttpStatusCode.Conflict)) {
        dispatch(updateFeedbackDraft({id: null}));
      }
      setRequestError(form, error);
    }
  }

  function submitFeedback() {
    // Validation clears only the errors of registered inputs, and the screenshot is not one.
    form.clearErrors('file');
    form.handleSubmit(sendDraft)();
  }

  return {
    control: form.control,
    formError: errors.root?.message,
    isOnline,
    isSent,
    isSubmitting,
    note: member
      ? translate('settings.feedback.memberNote', {
          name: member.displayName,
          version,
        })
      : translate('settings.feedback.readerNote', {version}),
    screenshot: {
      uri: screenshot && getImageUri(screenshot),
      progress: screenshot
        ? progressByFileName[screenshot.fileName]
        : undefined,
      error: errors.file?.message,
      onAdd: addScreenshot,
      onRemove: removeScreenshot,
    },
    saveMessage: (text: string) =>
      dispatch(updateFeedbackDraft({message: text})),
    submitFeedback,
  };
}
