import { createContext, type ComponentType } from 'react';
import type { TextInput } from 'react-native';

import type { DateFieldProps } from './DateField';

/** Replacements that an entry point can provide for the system's input controls. */
export interface InputOverrides {
  DateInput?: ComponentType<DateFieldProps>;
  /** Focuses `input` unless a text input has the focus. */
  focusIdleInput?(input: TextInput | null): void;
}

export const InputOverridesContext = createContext<InputOverrides>({});
