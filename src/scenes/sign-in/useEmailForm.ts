import {useForm} from 'react-hook-form';
import {setRequestError} from 'data/api/formErrors';
import {translate} from 'i18n';

// Catches only obvious mistakes; the server applies the full rules.
export const EMAIL_RULES = {
  validate: (email: string) =>
    /^\S+@\S+$/.test(email.trim()) || translate('signIn.email.invalid'),
};

export interface EmailFormOptions {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function useEmailForm({initialEmail, onSubmit}: EmailFormOptions) {
  const form = useForm({defaultValues: {email: initialEmail}});
  const {errors, isSubmitting} = form.formState;

  const submitEmail = form.handleSubmit(({email}) =>
    onSubmit(email.trim()).catch(error => setRequestError(form, error)),
  );

  return {
    control: form.control,
    formError: errors.root?.message,
    isSubmitting,
    submitEmail,
  };
}
