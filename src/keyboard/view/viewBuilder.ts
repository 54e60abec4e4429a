import type { KeyboardText } from '../../i18n/keyboardText';
import type { KeyboardEnvironment } from '../events';
import type { InputSnapshot } from '../input/types';
import { getShortcutCharacters } from '../layout/fieldKeys';
import { createKeyLayout, type KeyLayout } from '../layout/keyLayout';
import type { KeyState } from '../layout/keyState';
import type { KeyboardMetrics } from '../layout/metrics';
import type { TouchState } from '../touch/touchTracker';
import { createCandidateBar } from './candidateBar';
import { createDisplayContext, type DisplayContext } from './displayContext';
import { createGeometry } from './geometry';
import { createKeyTile, getSpaceLabel } from './keyTiles';
import { Memo } from './memo';
import { createPanel } from './panel';
import { createTheme, selectColorScheme } from './theme';
import { createTouchFeedback } from './touchFeedback';
import type {
  CandidateBar,
  KeyboardGeometry,
  KeyboardTheme,
  KeyboardViewModel,
  Panel,
  Tile,
  TouchFeedback,
} from './viewModel';

export type ViewState = Readonly<{
  environment: KeyboardEnvironment;
  hasNoticeStrip: boolean;
  /** Whether a composition has started since the keyboard appeared. */
  hasComposed: boolean;
  snapshot: InputSnapshot;
  keyState: KeyState;
  touchState: TouchState;
}>;

/** Builds view models in which a section keeps its identity until its inputs change. */
export class ViewBuilder {
  private readonly displayContext = new Memo<DisplayContext>();
  private readonly layout = new Memo<KeyLayout>();
  private readonly theme = new Memo<KeyboardTheme>();
  private readonly geometry = new Memo<KeyboardGeometry>();
  private readonly keys = new Memo<readonly Tile[]>();
  private readonly feedback = new Memo<TouchFeedback>();
  private readonly bar = new Memo<CandidateBar>();
  private readonly panel = new Memo<Panel>();

  buildViewModel(state: ViewState): KeyboardViewModel {
    const { snapshot, touchState } = state;
    const display = this.getDisplayContext(state);
    const { metrics, regions, text } = display;
    const layout = this.getLayout(state);
    const keys = this.getKeys(state, layout, text);
    return {
      theme: this.getTheme(state, metrics),
      geometry: this.geometry.getValue(() => createGeometry(layout, regions), [layout, regions]),
      keys,
      spaceLabel: getSpaceLabel(snapshot, text),
      feedback: this.feedback.getValue(
        () => createTouchFeedback(touchState, layout, keys, metrics),
        [touchState.pressedKey, touchState.heldShiftKey, touchState.isMovingCaret, keys],
      ),
      bar: this.getBar(state, display),
      panel: this.panel.getValue(
        () => createPanel(snapshot.panel, display),
        [snapshot.panel, display],
      ),
    };
  }

  getLayout(state: ViewState): KeyLayout {
    const { environment, snapshot, keyState } = state;
    const { metrics, regions } = this.getDisplayContext(state);
    const options = {
      page: keyState.page,
      // iOS can wrongly report that a docked tablet keyboard needs no globe key.
      hasGlobeKey: environment.needsGlobeKey || metrics.rowStyle === 'tablet',
      hasThaiKeys: snapshot.mode !== 'plainLatin',
      shortcutCharacters: getShortcutCharacters(snapshot.traits.keyboardType),
    };
    return this.layout.getValue(
      () => createKeyLayout(metrics, regions.keys.y, options),
      [regions, options.page, options.hasGlobeKey, options.hasThaiKeys, options.shortcutCharacters],
    );
  }

  private getDisplayContext({ environment, hasNoticeStrip }: ViewState): DisplayContext {
    const { width, idiom, orientation, fontScale, languageTag } = environment;
    return this.displayContext.getValue(
      () => createDisplayContext(environment, hasNoticeStrip),
      [width, idiom, orientation, fontScale, languageTag, hasNoticeStrip],
    );
  }

  private getTheme({ environment, snapshot }: ViewState, metrics: KeyboardMetrics): KeyboardTheme {
    const { keyColour, theme } = snapshot.settings;
    const { keyboardAppearance } = snapshot.traits;
    const colorScheme = selectColorScheme(theme, keyboardAppearance, environment.colorScheme);
    return this.theme.getValue(
      () => createTheme(keyColour, theme, colorScheme, metrics),
      [keyColour, theme, colorScheme, metrics],
    );
  }

  private getKeys(state: ViewState, layout: KeyLayout, text: KeyboardText): readonly Tile[] {
    const { keyState, snapshot } = state;
    const isEnglishMode = snapshot.mode === 'english';
    const { returnKeyType } = snapshot.traits;
    return this.keys.getValue(() => {
      const context = { keyState, isEnglishMode, returnKeyType, text };
      return layout.keys.map(({ key }) => createKeyTile(key, context));
    }, [layout, keyState, isEnglishMode, returnKeyType, text]);
  }

  private getBar({ snapshot, hasComposed }: ViewState, display: DisplayContext): CandidateBar {
    return this.bar.getValue(
      () => createCandidateBar(snapshot, display, hasComposed),
      [
        display,
        hasComposed,
        snapshot.mode,
        snapshot.rawText,
        snapshot.candidates,
        snapshot.candidateWords,
        snapshot.spaceCommitsFirstCandidate,
        snapshot.suggestions,
        snapshot.panel,
        snapshot.banner,
        snapshot.notice,
      ],
    );
  }
}
