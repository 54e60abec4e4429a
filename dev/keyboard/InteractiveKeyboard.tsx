import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

import { KeyboardView } from '../../src/components/keyboard/KeyboardView';
import type { KeyTouchEvent } from '../../src/keyboard/events';
import type { KeyboardViewModel } from '../../src/keyboard/view/viewModel';
import { useSimulatedKeyboard } from './simulatedKeyboardContext';
import { usePhysicalKeys } from './usePhysicalKeys';

/** The keyboard's view, with every finger, the mouse and the physical keys forwarded to it. */
export function InteractiveKeyboard({
  viewModel,
}: Readonly<{ viewModel: KeyboardViewModel }>): ReactElement {
  const keyboard = useSimulatedKeyboard();
  const container = useRef<View>(null);
  usePhysicalKeys(keyboard);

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
        keyboard.handleEvent({ kind, touchId: Number(identifier), x, y });
      }
    }
  }

  const touchHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: (event) => forwardTouches('touchStart', event),
    onResponderMove: (event) => forwardTouches('touchMove', event),
    onResponderEnd: (event) => forwardTouches('touchEnd', event),
    onResponderTerminate: (event) => forwardTouches('touchCancel', event),
  };

  return (
    <View ref={container} testID="keyboard">
      <KeyboardView
        viewModel={viewModel}
        onEvent={keyboard.handleEvent}
        keyTouchHandlers={touchHandlers}
      />
    </View>
  );
}
