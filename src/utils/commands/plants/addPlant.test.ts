import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectPlants } from '../../database/queries/plantQueries';
import { createPlantFields } from '../../domain/plants/plant';
import { addPlant } from './addPlant';

it.each(['name', 'notes'])(
  'stores a lone surrogate in %s as one replacement character',
  async (field) => {
    const context = await createTestContext();
    const prefix = '🌵'.repeat(79);
    const fields = { ...createPlantFields('Agave', 'EUR'), [field]: `${prefix}\ud83c` };

    await addPlant(context, { fields, lastWateringDate: null });

    const [plant] = await context.database.runRead(selectPlants);
    expect(plant[field]).toBe(`${prefix}\ufffd`);
  },
);
