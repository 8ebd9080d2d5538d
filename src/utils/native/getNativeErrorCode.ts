/** Returns the `code` of an error from an Expo module; empty for any other error. */
export function getNativeErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}
