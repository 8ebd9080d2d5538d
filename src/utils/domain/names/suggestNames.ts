import { foldText } from '../text';

export function suggestNames(typedText: string, ownedNames: string[], limit: number): string[] {
  const prefix = foldText(typedText.trim());
  if (prefix === '') return [];
  return [...new Set(ownedNames)]
    .filter((name) => name !== typedText && foldText(name).startsWith(prefix))
    .slice(0, limit);
}
