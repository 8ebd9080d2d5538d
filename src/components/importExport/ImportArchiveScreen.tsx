export function ImportArchiveScreen(): null {
  return null;
}
