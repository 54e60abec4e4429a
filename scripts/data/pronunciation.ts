/** Written `onset.vowel.coda`, as in `khr.a.p` and `.a:.`; docs/data.md lists the symbols. */
export type Syllable = Readonly<{ onset: string; vowel: string; coda: string }>;

export function parsePronunciation(pronunciation: string): Syllable[] {
  return pronunciation.split(' ').map((syllable) => {
    const [onset, vowel, coda] = syllable.split('.');
    return { onset, vowel, coda };
  });
}

export function formatPronunciation(syllables: readonly Syllable[]): string {
  return syllables.map(({ onset, vowel, coda }) => `${onset}.${vowel}.${coda}`).join(' ');
}
