export function DataSettingsSection(): null {
  return null;
}
