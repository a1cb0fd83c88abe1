import {I18n} from 'i18n-js';
import {en} from './en';

type Message = string | {one: string; other: string};

/** The dotted path of every message in `Tree`, such as `common.retry`. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

type TranslationKey = MessagePath<typeof en>;

const i18n = new I18n({en});

/** `values` fill the message's `%{name}` placeholders, and `count` selects its plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}

export function formatNumber(value: number): string {
  return i18n.numberToDelimited(value);
}
