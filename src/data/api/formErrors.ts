import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {getErrorMessage, isRequestError} from './errors';

/** Shows a failed submit beside the field that the server named, or else as `errors.root`. */
export function setRequestError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const field = isRequestError(error) ? error.field : null;
  const isFormField =
    field !== null && get(form.getValues(), field) !== undefined;
  form.setError(isFormField ? (field as Path<Values>) : 'root', {
    message: getErrorMessage(error),
  });
}
