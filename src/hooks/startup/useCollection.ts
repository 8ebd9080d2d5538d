import { skipToken, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import type { CommandContext } from '../../utils/commands/CommandContext';
import { initializeSeasons } from '../../utils/commands/settings/initializeSeasons';
import { openCollection } from '../../utils/commands/startup/openCollection';
import { reportError } from '../../utils/common/reportError';
import { selectSettings } from '../../utils/database/settingsQueries';
import type { Settings } from '../../utils/domain/settings/settings';
import type { Services } from '../../utils/services/Services';
import { CollectionContext } from '../useCommandContext';

export const CollectionProvider = CollectionContext.Provider;

interface CollectionState {
  context: CommandContext | undefined;
  settings: Settings | undefined;
  error: Error | null;
  retry: () => void;
}

/** Opens the database for the lifetime of the calling component, and loads the settings. */
export function useCollection(services: Services): CollectionState {
  const contextQuery = useQuery({
    queryKey: ['collection'],
    queryFn: async () => {
      const context = await openCollection(services);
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

  useEffect(() => () => void database?.close(), [database]);

  const currentQuery = database ? settingsQuery : contextQuery;
  return {
    context: contextQuery.data,
    settings: settingsQuery.data,
    error: currentQuery.error,
    retry: () => void currentQuery.refetch(),
  };
}
