export interface ManifestEntry {
  name: string;
  isBlocked: boolean;
}

/** Returns the names that remain in the merged manifest. */
export function mergeManifestEntries(entries: ManifestEntry[]): string[] {
  const blockedNames = entries.filter((entry) => entry.isBlocked).map((entry) => entry.name);
  return entries.map((entry) => entry.name).filter((name) => !blockedNames.includes(name));
}
