/** Key prefixes of the queries that read the database. */
export const QUERY_KEYS = {
  all: ['database'],
  settings: ['database', 'settings'],
  entitlement: ['database', 'entitlement'],
  plantList: ['database', 'plantList'],
  plant: ['database', 'plant'],
  careLogs: ['database', 'careLogs'],
  photos: ['database', 'photos'],
} as const;
