import { skipToken, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import type { CommandContext } from '../../utils/commands/CommandContext';
import { initializeSeasons } from '../../utils/commands/settings/initializeSeasons';
import { openCollection } from '../../utils/commands/startup/openCollection';
import { reportError } from '../../utils/common/reportError';
import { selectSettings } from '../../utils/database/queries/settingsQueries';
import type { Settings } from '../../utils/domain/settings/settings';
import type { Services } from '../../utils/services/Services';
import { CollectionContext } from '../useCommandContext';

export const CollectionProvider = CollectionContext.Provider;

interface CollectionState {
  /** `undefined` until the database is open, and again once a task has found it damaged. */
  context: CommandContext | undefined;
  settings: Settings | undefined;
  /** `null` without a failure. */
  error: unknown;
  retryLoad: () => void;
  closeDatabase: () => Promise<void>;
}

/** Opens the database for the lifetime of the calling component, and loads the settings. */
export function useCollection(services: Services): CollectionState {
  const [damageError, setDamageError] = useState<unknown>(null);
  const contextQuery = useQuery({
    queryKey: ['collection'],
    queryFn: async () => {
      const context = await openCollection(services, setDamageError);
      await initializeSeasons(context, getLocales()[0].regionCode).catch(reportError);
      return context;
    },
    structuralSharing: false,
  });
  const database = contextQuery.data?.database;
  const settingsQuery = useQuery({
    queryKey: QUERY_KEYS.settings,
    queryFn: database ? () => database.runRead(selectSettings) : skipToken,
  });

  useEffect(() => () => void database?.close().catch(reportError), [database]);

  const currentQuery = database ? settingsQuery : contextQuery;
  return {
    context: damageError ? undefined : contextQuery.data,
    settings: settingsQuery.data,
    error: damageError ?? currentQuery.error,
    retryLoad: () => void currentQuery.refetch(),
    closeDatabase: async () => database?.close().catch(reportError),
  };
}
