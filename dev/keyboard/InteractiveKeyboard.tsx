import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

import { KeyboardView } from '../../src/components/keyboard/KeyboardView';
import type { KeyboardEvent, KeyTouchEvent } from '../../src/keyboard/events';
import type { KeyboardViewModel } from '../../src/keyboard/view/viewModel';
import { useSimulatedKeyboard } from './simulatedKeyboardContext';
import { usePhysicalKeys } from './usePhysicalKeys';

/** The keyboard's view, with every finger, the mouse and the physical keys forwarded to it. */
export function InteractiveKeyboard({
  viewModel,
}: Readonly<{ viewModel: KeyboardViewModel }>): ReactElement {
  const keyboard = useSimulatedKeyboard();
  const container = useRef<View>(null);
  const lastTouchId = useRef(0);
  const isAfterLongPress = useRef(false);
  usePhysicalKeys(keyboard);

  function forwardEvent(event: KeyboardEvent): void {
    const actionKind = event.kind === 'performAction' ? event.action.kind : null;
    // When a long press ends, a browser clicks the segment that has appeared under the finger.
    if (!isAfterLongPress.current || actionKind !== 'selectSegment') {
      keyboard.handleEvent(event);
    }
    isAfterLongPress.current = actionKind === 'openSegmentEditor';
  }

  function clearLongPress(): void {
    isAfterLongPress.current = false;
  }

  function forwardTouches(kind: KeyTouchEvent['kind'], event: GestureResponderEvent): void {
    const bounds = container.current?.getBoundingClientRect();
    if (bounds === undefined) {
      return;
    }
    const { touchFrame } = viewModel.geometry;
    for (const { identifier, pageX, pageY } of event.nativeEvent.changedTouches) {
      const x = pageX - bounds.left;
      const y = pageY - bounds.top;
      // The responder also receives a second finger that lands on the candidate bar.
      if (kind !== 'touchStart' || Math.ceil(y) >= touchFrame.y) {
        lastTouchId.current = Number(identifier);
        keyboard.handleEvent({ kind, touchId: lastTouchId.current, x, y });
      }
    }
  }

  const touchHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: (event) => forwardTouches('touchStart', event),
    onResponderMove: (event) => forwardTouches('touchMove', event),
    onResponderEnd: (event) => forwardTouches('touchEnd', event),
    // The event lists no touches when its cause is the window losing the focus.
    onResponderTerminate: () =>
      keyboard.handleEvent({ kind: 'touchCancel', touchId: lastTouchId.current, x: 0, y: 0 }),
  };

  return (
    <View
      ref={container}
      onPointerDown={clearLongPress}
      onTouchStart={clearLongPress}
      testID="keyboard"
    >
      <KeyboardView viewModel={viewModel} onEvent={forwardEvent} keyTouchHandlers={touchHandlers} />
    </View>
  );
}
