import { createContext } from 'react';
import type { CommandContext } from '../utils/commands/CommandContext';
import { useRequiredContext } from './useRequiredContext';

export const CollectionContext = createContext<CommandContext | null>(null);

/** Returns the entry point's services and the open database. For hooks only. */
export function useCommandContext(): CommandContext {
  return useRequiredContext(CollectionContext, 'CollectionContext');
}
