import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEYBOARD_TEXT } from '../../i18n/keyboardText';
import type { Language } from '../../i18n/language';
import { createPreviewViewModel } from '../../keyboard/view/previewViewModel';
import type { KeyColour } from '../../settings/settings';
import type { ColorScheme } from '../../theme/colors';
import { KeyboardView } from './KeyboardView';

/** Keeps the corner keys clear of the rounded corners. */
const PADDING = 5;

type KeyboardPreviewProps = Readonly<{
  colorScheme: ColorScheme;
  keyColour: KeyColour;
  language: Language;
}>;

/** A picture of the real keyboard, scaled to the width of its parent. */
export function KeyboardPreview({
  colorScheme,
  keyColour,
  language,
}: KeyboardPreviewProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState<number | null>(null);
  const viewModel = useMemo(
    () => createPreviewViewModel(keyColour, colorScheme, language),
    [keyColour, colorScheme, language],
  );
  const { backgroundColor } = viewModel.theme;
  const width = viewModel.geometry.touchFrame.width + 2 * PADDING;
  const height = viewModel.geometry.height + PADDING;
  return (
    <View
      accessible
      aria-label={KEYBOARD_TEXT[language].accessibility.preview}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      role="img"
      style={[styles.frame, { aspectRatio: width / height, backgroundColor }]}
    >
      {availableWidth !== null && (
        <View
          aria-hidden
          style={[styles.content, { transform: [{ scale: availableWidth / width }] }]}
        >
          <KeyboardView viewModel={viewModel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: 16, overflow: 'hidden' },
  content: {
    position: 'absolute',
    paddingHorizontal: PADDING,
    pointerEvents: 'none',
    transformOrigin: 'top left',
  },
});
