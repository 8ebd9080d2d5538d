import { createContext } from 'react';
import type { CommandContext } from '../utils/commands/CommandContext';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<CommandContext | null>(null);

/** Returns the entry point's services and the open database. */
export function useServices(): CommandContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
