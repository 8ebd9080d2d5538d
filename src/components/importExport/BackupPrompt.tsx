export function BackupPrompt(): null {
  return null;
}
