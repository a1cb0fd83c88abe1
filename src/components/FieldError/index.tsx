import {Text} from 'components/Text';

/** Renders nothing without a `message`. */
export function FieldError({message}: {message?: string}) {
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="bodySmall"
      color="primaryText">
      {message}
    </Text>
  ) : null;
}
