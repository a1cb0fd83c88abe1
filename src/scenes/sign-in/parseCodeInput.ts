export const CODE_LENGTH = 6;

/** Returns the code after the field's text has changed. A pasted code replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : digits;
  const code = addedDigits.length >= CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, CODE_LENGTH);
}
