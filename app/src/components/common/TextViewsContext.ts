import { createContext, type ComponentType, type Ref } from 'react';
import {
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';

export interface TextViews {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

/** The views that apply the system's text scale. An entry point whose platform has no such setting provides its own. */
export const TextViewsContext = createContext<TextViews>({ Text, TextInput });
