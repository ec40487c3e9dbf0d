import { Platform, type TextInputProps } from 'react-native';

/** Keeps the keyboard and autofill services from learning or storing what is typed. */
export const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
} satisfies TextInputProps;
