import identifiers from '../identifiers.json';

const UNLOCK_URL_PATTERN = new RegExp(`^${identifiers.urlScheme}:/+unlock/?([?#]|$)`, 'i');

export function isUnlockUrl(url: string): boolean {
  return UNLOCK_URL_PATTERN.test(url);
}
