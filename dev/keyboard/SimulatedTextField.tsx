import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type ColorValue } from 'react-native';
import { useStore } from 'zustand';

import type { TextFieldProps } from '../../src/components/textField';
import { COLORS } from '../../src/theme/colors';
import { getFieldText } from '../fakes/fieldState';
import { useSimulatedKeyboard } from './simulatedKeyboardContext';

/** A character with its combining marks. */
const GRAPHEME_PATTERN = /[^][\u0E31\u0E33-\u0E3A\u0E47-\u0E4E]*/gu;
const DEFAULT_FONT_SIZE = 17;

type TextRunProps = Readonly<{ text: string; startOffset: number; isSecure: boolean }>;

/** Part of the field's text. A tap puts the caret after the character under the finger. */
function TextRun({ text, startOffset, isSecure }: TextRunProps): ReactElement[] {
  const { field, setFieldFocused } = useSimulatedKeyboard();
  return [...text.matchAll(GRAPHEME_PATTERN)].map(({ 0: grapheme, index }) => (
    <Text
      key={index}
      onPress={() => {
        field.setSelection(startOffset + index + grapheme.length);
        setFieldFocused(true);
      }}
      suppressHighlighting
    >
      {isSecure ? '•' : grapheme}
    </Text>
  ));
}

/** Takes no width, so that moving it does not move the text. */
function Caret({
  color,
  fontSize,
}: Readonly<{ color?: ColorValue; fontSize: number }>): ReactElement {
  const extent = { top: -fontSize, height: fontSize * 1.3 };
  return (
    <View style={styles.caretAnchor}>
      <View style={[styles.caret, extent, { backgroundColor: color }]} />
    </View>
  );
}

/** Stands in for `TextInput`, which would open the system's keyboard instead of the simulated one. */
export function SimulatedTextField(props: TextFieldProps): ReactElement {
  const { autoFocus = false, onChangeText } = props;
  const { field, store, setFieldFocused } = useSimulatedKeyboard();
  const fieldState = useStore(field.store);
  const isFieldFocused = useStore(store, (state) => state.isFieldFocused);
  const isScreenFocused = useIsFocused();

  // The fake field outlives this component, and the next one must start empty.
  useEffect(() => () => field.focusNewField(field.store.getState().traits), [field]);

  useEffect(
    () => field.store.subscribe((state) => onChangeText?.(getFieldText(state))),
    [field, onChangeText],
  );

  useEffect(() => {
    setFieldFocused(autoFocus && isScreenFocused);
    return () => setFieldFocused(false);
  }, [setFieldFocused, autoFocus, isScreenFocused]);

  const {
    color,
    fontFamily,
    fontSize = DEFAULT_FONT_SIZE,
    lineHeight,
    ...boxStyle
  } = StyleSheet.flatten(props.style ?? {});
  const { textBefore, markedText, traits } = fieldState;
  const text = getFieldText(fieldState);
  const caretOffset = textBefore.length + markedText.length;
  const isSecure = traits.isSecureTextEntry;

  function focusAtEnd(): void {
    if (caretOffset < text.length) {
      field.setSelection(text.length);
    }
    setFieldFocused(true);
  }

  return (
    <Pressable aria-label={props.accessibilityLabel} onPress={focusAtEnd} style={boxStyle}>
      <Text style={{ color, fontFamily, fontSize, lineHeight }}>
        <Text testID="field-text">
          <TextRun text={textBefore} startOffset={0} isSecure={isSecure} />
          <Text style={styles.markedText}>{markedText}</Text>
          {isFieldFocused && <Caret color={props.selectionColor ?? color} fontSize={fontSize} />}
          <TextRun text={text.slice(caretOffset)} startOffset={caretOffset} isSecure={isSecure} />
        </Text>
        {text === '' && (
          <Text style={{ color: props.placeholderTextColor }}>{props.placeholder}</Text>
        )}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  markedText: { textDecorationLine: 'underline', textDecorationColor: COLORS.light.accent },
  caretAnchor: { width: 0, height: 0 },
  caret: { position: 'absolute', width: 2, borderRadius: 1 },
});
