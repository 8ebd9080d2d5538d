import { requirePlantsByIds } from '../../database/queries/plantQueries';
import { selectTagSpellings } from '../../database/queries/tagQueries';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { hasFieldValue } from '../../domain/plants/plantEdit';
import { createTagChanger, type TagChange } from '../../domain/tags/tagChange';
import { tagsSchema } from '../../domain/tags/tagSchema';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface ChangePlantTagsInput extends TagChange {
  plantIds: string[];
}

/** Adds and removes tags on one plant or many. Each plant keeps its other tags. */
export function changePlantTags(
  context: CommandContext,
  input: ChangePlantTagsInput,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const changeTags = createTagChanger({
      addedTags: await selectTagSpellings(session, tagsSchema.parse(input.addedTags)),
      removedTags: input.removedTags,
    });
    const plants = await requirePlantsByIds(session, input.plantIds, today);
    const partition = partitionPlants(plants, (plant) =>
      hasFieldValue(plant, ['tags', changeTags(plant.tags)]) ? 'unchanged' : null,
    );
    const previousPlants = await savePlantEdits(transaction, partition.changedPlants, (plant) => ({
      tags: changeTags(plant.tags),
    }));
    return { ...partition, createdLogIds: [], previousPlants };
  });
}
