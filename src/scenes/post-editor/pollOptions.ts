import {inputLimits} from 'data/api/generated/inputLimits';
import {getFilledOptions} from 'data/redux/drafts/postDraft';
import {translate} from 'i18n';
import {validateLength} from 'utils/validation';

export const OPTION_LIMITS = inputLimits.CreatePostRequest.pollOptions;

function normalizeOption(option: string): string {
  return option.trim().toLowerCase();
}

/**
 * Returns a message or undefined for each field. Too few options are reported at the first blank
 * field, and a repeated option at its later field.
 */
export function validateOptions(options: string[]): (string | undefined)[] {
  const {minItems} = OPTION_LIMITS;
  const hasTooFew = getFilledOptions(options).length < minItems;
  const keys = options.map(normalizeOption);

  return options.map((option, index) => {
    const key = normalizeOption(option);
    const isFirstOccurrence = keys.indexOf(key) === index;
    if (key === '') {
      return hasTooFew && isFirstOccurrence
        ? translate('community.editor.tooFewOptions', {minItems})
        : undefined;
    }
    return isFirstOccurrence
      ? validateLength(option, OPTION_LIMITS.items)
      : translate('community.editor.duplicateOption');
  });
}
