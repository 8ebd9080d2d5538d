import type { Services } from '../utils/services/Services';
import { useCommandContext } from './useCommandContext';

/** Returns the entry point's services, without access to the database. */
export function useServices(): Omit<Services, 'databaseFiles' | 'openSqlConnection'> {
  return useCommandContext();
}
