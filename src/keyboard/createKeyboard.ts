import { STANDARD_PHONE_ENVIRONMENT, type KeyboardEvent } from './events';
import type { KeyboardHost } from './host';
import { createInputSession } from './input/createInputSession';
import type { InputAction } from './input/types';
import type { KeyLayout } from './layout/keyLayout';
import { KeyController } from './touch/keyController';
import { TouchTracker } from './touch/touchTracker';
import { ViewBuilder, type ViewState } from './view/viewBuilder';
import type { KeyboardViewModel } from './view/viewModel';
import { diffViewModels } from './view/viewUpdate';

export type Keyboard = Readonly<{ handleEvent(event: KeyboardEvent): void }>;

/** The whole keyboard: events in; edits and view updates out through `host`. One per process. */
export function createKeyboard(host: KeyboardHost): Keyboard {
  const { extension } = host;
  let environment = STANDARD_PHONE_ENVIRONMENT;
  let isVisible = false;
  let hasNoticeStrip = false;
  let hasComposed = false;
  let renderedViewModel: KeyboardViewModel | null = null;

  const session = createInputSession(host, renderChanges);
  const viewBuilder = new ViewBuilder();
  const keyController = new KeyController(session, extension);
  const touchTracker = new TouchTracker({
    keyController,
    extension,
    getLayout,
    playHaptic,
    performAction,
  });

  function getViewState(): ViewState {
    return {
      environment,
      hasNoticeStrip,
      hasComposed,
      snapshot: session.getSnapshot(),
      keyState: keyController.state,
      touchState: touchTracker.getState(),
    };
  }

  function getLayout(): KeyLayout {
    return viewBuilder.getLayout(getViewState());
  }

  function renderChanges(): void {
    if (!isVisible) {
      return;
    }
    const snapshot = session.getSnapshot();
    hasComposed ||= snapshot.rawText !== '';
    keyController.synchronizeWithField(snapshot);
    const viewModel = viewBuilder.buildViewModel(getViewState());
    const update = diffViewModels(renderedViewModel, viewModel);
    renderedViewModel = viewModel;
    if (update !== null) {
      extension.renderView(update);
    }
  }

  function playHaptic(): void {
    if (session.getSnapshot().settings.haptics && extension.hasFullAccess()) {
      extension.playHaptic();
    }
  }

  function performAction(action: InputAction): void {
    session.handleAction(action);
    renderChanges();
  }

  function handleAppearance(): void {
    touchTracker.cancelTouches();
    session.handleAppearance();
    keyController.resetState();
    hasComposed = false;
    // Decided once, so that the height stays constant. The other notice comes with an empty bar.
    hasNoticeStrip = session.getSnapshot().notice === 'fullAccess';
    // Each appearance has new native views, which need every section.
    renderedViewModel = null;
    isVisible = true;
  }

  function handleDisappearance(): void {
    isVisible = false;
    touchTracker.cancelTouches();
    session.handleDisappearance();
  }

  function activateKey(keyIndex: number): void {
    // VoiceOver can still hold an element of the previous page.
    const key = getLayout().keys.at(keyIndex)?.key;
    if (key !== undefined) {
      playHaptic();
      keyController.pressKey(key);
    }
  }

  function pressTile(action: InputAction): void {
    playHaptic();
    session.handleAction(action);
    // A panel hides the keys, so a finger that is still on one may never be reported as lifted.
    if (session.getSnapshot().panel !== null) {
      touchTracker.cancelTouches();
    }
  }

  function applyEvent(event: KeyboardEvent): void {
    switch (event.kind) {
      case 'appear':
        environment = event.environment;
        return handleAppearance();
      case 'environmentChange':
        environment = event.environment;
        return;
      case 'disappear':
        return handleDisappearance();
      case 'textChange':
        return session.handleTextChange();
      case 'activateKey':
        return activateKey(event.keyIndex);
      case 'performAction':
        return pressTile(event.action);
      default:
        return touchTracker.handleTouch(event);
    }
  }

  return {
    handleEvent: (event) => {
      applyEvent(event);
      renderChanges();
    },
  };
}
