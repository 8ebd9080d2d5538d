import { createContext } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from '../../../hooks/useRequiredContext';

interface FormScreenState {
  /** The text field that was focused or edited last. `null` after the keyboard has closed. */
  activeFieldName: string | null;
  setActiveFieldName: (name: string) => void;
  /** `view` must be inside the scrolling content. */
  scrollToView: (view: View) => void;
}

export const FormScreenContext = createContext<FormScreenState | null>(null);

export function useFormScreen(): FormScreenState {
  return useRequiredContext(FormScreenContext, 'FormScreenContext');
}
