import { type Mutation, useCommand } from '../useCommand';

export function useOpenUrl(): Mutation<string> {
  return useCommand(({ systemUi }, url: string) => systemUi.openUrl(url), { writes: 'none' });
}
