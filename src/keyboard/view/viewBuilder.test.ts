import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import { INITIAL_KEY_STATE } from '../layout/keyState';
import { SAMPLE_SNAPSHOT } from './previewViewModel';
import { ViewBuilder, type ViewState } from './viewBuilder';

const { settings, traits } = SAMPLE_SNAPSHOT;
const IDLE_STATE: ViewState = {
  environment: STANDARD_PHONE_ENVIRONMENT,
  hasNoticeStrip: false,
  hasComposed: false,
  snapshot: { ...SAMPLE_SNAPSHOT, rawText: '', candidates: [], candidateWords: [] },
  keyState: INITIAL_KEY_STATE,
  touchState: { pressedKey: null, heldShiftKey: null, isMovingCaret: false },
};

test.each([
  ['environment', { width: 320 }],
  ['environment', { idiom: 'tablet' }],
  ['environment', { colorScheme: 'dark' }],
  ['environment', { languageTag: 'th' }],
  ['environment', { needsGlobeKey: false }],
  ['environment', { fontScale: 2 }],
  ['keyState', { page: 'numbers' }],
  ['keyState', { shift: 'on' }],
  ['snapshot', { mode: 'english' }],
  ['snapshot', { mode: 'plainLatin' }],
  ['snapshot', { rawText: 'k' }],
  ['snapshot', { suggestions: ['ครับ'] }],
  ['snapshot', { panel: { kind: 'grid', candidates: [] } }],
  ['snapshot', { banner: 'limitReached' }],
  ['snapshot', { notice: 'dictionaryUnavailable' }],
  ['snapshot', { settings: { ...settings, keyColour: 'pink' } }],
  ['snapshot', { traits: { ...traits, keyboardType: 'URL' } }],
  ['snapshot', { traits: { ...traits, returnKeyType: 'send' } }],
] as const)('no section is stale after %s changes to %j', (fieldName, change) => {
  const builder = new ViewBuilder();
  const changedState = { ...IDLE_STATE, [fieldName]: { ...IDLE_STATE[fieldName], ...change } };
  builder.buildViewModel(IDLE_STATE);

  expect(builder.buildViewModel(changedState)).toEqual(
    new ViewBuilder().buildViewModel(changedState),
  );
});
