import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * The part of `TextInput` that Try it uses. There is no `value`: a controlled field would destroy
 * the keyboard's marked text.
 */
export type TextFieldProps = Pick<
  TextInputProps,
  | 'accessibilityLabel'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardAppearance'
  | 'multiline'
  | 'onChangeText'
  | 'placeholder'
  | 'placeholderTextColor'
  | 'selectionColor'
  | 'style'
>;

/** React Native's `TextInput`, or any component that takes the same props. */
export type TextFieldComponent = ComponentType<TextFieldProps>;
