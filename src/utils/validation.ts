import {formatNumber, translate} from 'i18n';
import {countCharacters} from './text';

/** An entry of the generated `inputLimits`. */
interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

/** Returns a message for the user, or undefined when `text` is within `limits`. */
export function validateLength(
  text: string,
  {minLength = 0, maxLength}: LengthLimits,
): string | undefined {
  const length = countCharacters(text);
  if (length < minLength) {
    return translate('common.validation.tooShort', {count: minLength});
  }
  if (length > maxLength) {
    return translate('common.validation.tooLong', {
      maxLength: formatNumber(maxLength),
    });
  }
  return undefined;
}
