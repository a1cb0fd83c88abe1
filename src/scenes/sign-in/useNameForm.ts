import {useForm, useWatch} from 'react-hook-form';
import {useUpdateOwnProfileMutation} from 'data/api/accountApi';
import {setRequestError} from 'data/api/formErrors';

export function useNameForm(onSaved: () => void) {
  const [updateProfile] = useUpdateOwnProfileMutation();
  const form = useForm({defaultValues: {displayName: ''}});
  const {control, formState} = form;
  const displayName = useWatch({control, name: 'displayName'}).trim();

  const submitName = form.handleSubmit(async () => {
    try {
      await updateProfile({profileUpdateRequest: {displayName}}).unwrap();
      onSaved();
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return {
    control,
    displayName,
    formError: formState.errors.root?.message,
    isSubmitting: formState.isSubmitting,
    submitName,
  };
}
