/**
 * The plain Latin keyboard that the extension shows when the script cannot run. The build writes it
 * as JSON, so it holds fractions of the width instead of frames, and Shift is one more page.
 */
import { KEYBOARD_TEXT, type KeyboardText } from '../../i18n/keyboardText';
import type { Language } from '../../i18n/language';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import type { ColorScheme } from '../../theme/colors';
import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import { createKeyLayout } from '../layout/keyLayout';
import type { Key } from '../layout/keys';
import { INITIAL_KEY_STATE, resolveCharacter, type KeyState } from '../layout/keyState';
import { selectMetrics, type KeyboardMetrics } from '../layout/metrics';
import { createRegions } from '../layout/regions';
import { createNoticeTile } from './candidateBar';
import { createKeyTile } from './keyTiles';
import { createTheme } from './theme';
import type { KeyboardTheme, Tile } from './viewModel';

type FallbackBehavior = Readonly<
  | { behavior: 'insertText'; text: string }
  | { behavior: 'showPage'; pageIndex: number }
  | { behavior: 'deleteBackward' | 'switchKeyboard' }
>;

/** `x` and `width` are fractions of the view's width, and include half of each gap. */
type FallbackKey = FallbackBehavior & Readonly<{ tile: Tile; x: number; width: number }>;

/** The rows share the height below the notice equally. */
type FallbackPage = Readonly<{ rows: readonly (readonly FallbackKey[])[] }>;

/** Page 0 is shown first. */
type FallbackLanguage = Readonly<{ notice: Tile; pages: readonly FallbackPage[] }>;

export type FallbackLayout = Readonly<{
  height: number;
  noticeHeight: number;
  columnGap: number;
  rowGap: number;
  themes: Readonly<Record<ColorScheme, KeyboardTheme>>;
  languages: Readonly<Record<Language, FallbackLanguage>>;
}>;

const PAGE_STATES: readonly KeyState[] = [
  INITIAL_KEY_STATE,
  { ...INITIAL_KEY_STATE, shift: 'locked' },
  { ...INITIAL_KEY_STATE, page: 'numbers' },
  { ...INITIAL_KEY_STATE, page: 'symbols' },
];

function createPageBehavior(isTarget: (state: KeyState) => boolean): FallbackBehavior {
  return { behavior: 'showPage', pageIndex: PAGE_STATES.findIndex(isTarget) };
}

function getBehavior(key: Key, keyState: KeyState): FallbackBehavior {
  switch (key.kind) {
    case 'character':
      return { behavior: 'insertText', text: resolveCharacter(key.character, keyState) };
    case 'space':
      return { behavior: 'insertText', text: ' ' };
    case 'return':
      return { behavior: 'insertText', text: '\n' };
    case 'backspace':
      return { behavior: 'deleteBackward' };
    case 'globe':
      return { behavior: 'switchKeyboard' };
    case 'shift':
      return createPageBehavior(({ shift }) => shift !== keyState.shift);
    case 'page':
      return createPageBehavior(({ page }) => page === key.page);
    default:
      throw new RangeError(`key.kind has no fallback behavior; received ${key.kind}`);
  }
}

function createPage(
  keyState: KeyState,
  metrics: KeyboardMetrics,
  text: KeyboardText,
): FallbackPage {
  const context = { keyState, isEnglishMode: false, returnKeyType: 'default', text };
  const layout = createKeyLayout(metrics, 0, {
    page: keyState.page,
    hasGlobeKey: true,
    hasThaiKeys: false,
    shortcutCharacters: '',
  });
  const rows = layout.rows.map((row) =>
    row.map(({ key, cell }) => {
      const tile = createKeyTile(key, context);
      return {
        ...getBehavior(key, keyState),
        tile: key.kind === 'space' ? { ...tile, label: text.spaceLabels.plain } : tile,
        x: cell.x / metrics.width,
        width: cell.width / metrics.width,
      };
    }),
  );
  return { rows };
}

function createLanguage(metrics: KeyboardMetrics, text: KeyboardText): FallbackLanguage {
  return {
    notice: createNoticeTile(text.notices.dictionaryUnavailable),
    pages: PAGE_STATES.map((keyState) => createPage(keyState, metrics, text)),
  };
}

export function createFallbackLayout(): FallbackLayout {
  const metrics = selectMetrics(STANDARD_PHONE_ENVIRONMENT);
  const regions = createRegions(metrics, false);
  const { keyColour, theme } = DEFAULT_SETTINGS;
  return {
    height: regions.height,
    noticeHeight: regions.bar.height,
    columnGap: metrics.columnGap,
    rowGap: metrics.rowGap,
    themes: {
      light: createTheme(keyColour, theme, 'light', metrics),
      dark: createTheme(keyColour, theme, 'dark', metrics),
    },
    languages: {
      en: createLanguage(metrics, KEYBOARD_TEXT.en),
      th: createLanguage(metrics, KEYBOARD_TEXT.th),
    },
  };
}
