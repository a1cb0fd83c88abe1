/** "Iga Świątek" gives "IŚ", and "moonball_kim" gives "MK". */
export function getInitials(name: string): string {
  const initials = name
    .split(/[\s_.-]+/)
    .filter(Boolean)
    .map(word => Array.from(word)[0]);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

/** Joins the parts that have text with middle dots. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts as the server does: code points, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
