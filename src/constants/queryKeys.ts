/** Key prefixes of the queries that read the database. */
export const QUERY_KEYS = {
  database: ['database'],
  lastChangeTime: ['database', 'lastChangeTime'],
  settings: ['database', 'settings'],
  sitterSheet: ['database', 'settings', 'sitterSheet'],
  /** Values that depend on both the plant count and the entitlement. */
  plantCapacity: ['database', 'plantCapacity'],
  plantList: ['database', 'plantList'],
  plant: ['database', 'plant'],
  careLogs: ['database', 'careLogs'],
  followUps: ['database', 'followUps'],
  seedBatches: ['database', 'seedBatches'],
  photos: ['database', 'photos'],
  insights: ['database', 'insights'],
  wishlist: ['database', 'wishlist'],
  exportSummary: ['database', 'exportSummary'],
  /** Outside `database`, so that no command waits for it to reload. */
  historyIndex: ['historyIndex'],
} as const;
