import { GENERA_BY_GROWTH_FORM } from '../../../constants/names/growthForms';
import { resolveGenus } from '../names/genus';
import { getGenusName } from '../names/getGenusName';

export type GrowthForm = keyof typeof GENERA_BY_GROWTH_FORM | 'seedling';

const growthFormsByGenus = new Map<string, GrowthForm>();
for (const [growthForm, genusList] of Object.entries(GENERA_BY_GROWTH_FORM)) {
  for (const genus of genusList.trim().toLowerCase().split(/\s+/)) {
    growthFormsByGenus.set(genus, growthForm as GrowthForm);
  }
}

/** An older genus takes the form of its current one. An unknown name is a `seedling`. */
export function getGrowthForm(name: string): GrowthForm {
  const genusName = getGenusName(name);
  if (genusName === null) return 'seedling';
  const { relatedGenera } = resolveGenus(genusName.toLowerCase());
  return relatedGenera.map((genus) => growthFormsByGenus.get(genus)).find(Boolean) ?? 'seedling';
}
