import type { Language } from '../../i18n/language';
import { DEFAULT_SETTINGS, type KeyColour } from '../../settings/settings';
import type { ColorScheme } from '../../theme/colors';
import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import { DEFAULT_TRAITS } from '../input/fieldTraits';
import type { InputSnapshot } from '../input/types';
import { INITIAL_KEY_STATE } from '../layout/keyState';
import { ViewBuilder } from './viewBuilder';
import type { KeyboardViewModel } from './viewModel';

const SAMPLE_CANDIDATES = ['สบาย', 'สไบ', 'สบายดี'];

/** The app has no lexicon, so the preview shows a fixed composition. */
export const SAMPLE_SNAPSHOT: InputSnapshot = {
  settings: DEFAULT_SETTINGS,
  traits: DEFAULT_TRAITS,
  mode: 'thai',
  rawText: 'sabai',
  candidates: SAMPLE_CANDIDATES,
  candidateWords: SAMPLE_CANDIDATES.map((candidate) => [candidate]),
  spaceCommitsFirstCandidate: true,
  suggestions: [],
  panel: null,
  banner: null,
  notice: null,
};

/** The keyboard of a standard phone in the middle of a word, for the preview in Settings. */
export function createPreviewViewModel(
  keyColour: KeyColour,
  colorScheme: ColorScheme,
  language: Language,
): KeyboardViewModel {
  return new ViewBuilder().buildViewModel({
    environment: { ...STANDARD_PHONE_ENVIRONMENT, colorScheme, languageTag: language },
    hasNoticeStrip: false,
    hasComposed: true,
    keyState: INITIAL_KEY_STATE,
    touchState: { pressedKey: null, heldShiftKey: null, isMovingCaret: false },
    snapshot: { ...SAMPLE_SNAPSHOT, settings: { ...DEFAULT_SETTINGS, keyColour } },
  });
}
