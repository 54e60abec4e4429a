export type Language = 'en' | 'th';

/** `languageTag` is a BCP 47 tag or a locale identifier, such as `th-TH` or `en_TH`. */
export function selectLanguage(languageTag: string): Language {
  return /^th([-_]|$)/i.test(languageTag) ? 'th' : 'en';
}
