import { TextInput } from 'react-native';

import type { InputOverrides } from '@/components/forms/inputOverrides';

import { BrowserDateField } from './BrowserDateField';

function focusIdleInput(input: Pick<HTMLElement, 'focus'> | null): void {
  // react-native-web lacks `currentlyFocusedInput`. Without the option, the list scrolls back to the scanner.
  if (!TextInput.State.currentlyFocusedField()) input?.focus({ preventScroll: true });
}

export const devInputOverrides: InputOverrides =
  process.env.EXPO_OS === 'web' ? { DateInput: BrowserDateField, focusIdleInput } : {};
