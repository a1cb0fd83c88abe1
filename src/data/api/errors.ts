import {AxiosError, HttpStatusCode, isAxiosError} from 'axios';
import {translate} from 'i18n';

/** A failed request. `message` can be shown to the user, beside `field` if there is one. */
export interface RequestError {
  /** Null when no response arrived. */
  status: number | null;
  field: string | null;
  message: string;
}

export function createRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    return {
      status: null,
      field: null,
      message: translate('common.errors.server'),
    };
  }
  if (!error.response) {
    const isTimeout =
      error.code === AxiosError.ECONNABORTED ||
      error.code === AxiosError.ETIMEDOUT;
    const message = translate(
      isTimeout ? 'common.errors.timeout' : 'common.errors.network',
    );
    return {status: null, field: null, message};
  }
  const {status, data} = error.response;
  // A proxy's error page has no message, and the message of a 500 is not written for users.
  const hasUserMessage =
    typeof data?.message === 'string' &&
    status !== HttpStatusCode.InternalServerError;
  return hasUserMessage
    ? {status, field: data.field ?? null, message: data.message}
    : {status, field: null, message: translate('common.errors.server')};
}

export function isRequestError(error: unknown): error is RequestError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'field' in error
  );
}

/** Returns text for the user from anything that a query or mutation rejected with. */
export function getErrorMessage(error: unknown): string {
  return isRequestError(error)
    ? error.message
    : translate('common.errors.server');
}

export function hasErrorStatus(
  error: unknown,
  status: HttpStatusCode,
): boolean {
  return isRequestError(error) && error.status === status;
}

export function isNotFoundError(error: unknown): boolean {
  return hasErrorStatus(error, HttpStatusCode.NotFound);
}

export function isInvalidInputError(error: unknown): boolean {
  return hasErrorStatus(error, HttpStatusCode.UnprocessableEntity);
}

export function isUnauthorizedError(error: unknown): boolean {
  return hasErrorStatus(error, HttpStatusCode.Unauthorized);
}
