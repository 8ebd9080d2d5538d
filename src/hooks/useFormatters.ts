import { createContext } from 'react';
import type { Formatters } from '../utils/localization/formatters';
import { useRequiredContext } from './useRequiredContext';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
