const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, accents and surrounding whitespace: " Świątek" gives "swiatek". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .trim();
}
