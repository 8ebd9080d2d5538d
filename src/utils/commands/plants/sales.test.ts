import {
  createFollowUpFixture,
  createPlantFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectFollowUps } from '../../database/queries/followUpQueries';
import { createPlantEdit } from '../../domain/plants/plantEdit';
import { toPlantFormValues } from '../../domain/plants/plantForm';
import { createBulkEditSchema, createPlantFormSchema } from '../../domain/plants/plantFormSchema';
import { createFormatters } from '../../localization/formatters';
import { undoChange } from '../undoChange';
import { editPlants } from './editPlants';

const SALE = {
  status: 'sold',
  statusChangedDate: '2027-06-01',
  statusReason: 'Cactus club',
  salePriceAmount: 1250,
  saleCurrency: 'CHF',
};

const formContext = {
  today: '2027-07-10',
  initialCurrency: 'EUR',
  formatPrice: createFormatters({ locale: 'en' }).formatPrice,
};

function parseSale(salePriceAmount, saleCurrency) {
  return createBulkEditSchema([], formContext).safeParse({
    ...SALE,
    salePriceAmount,
    saleCurrency,
  });
}

describe('the typed sale', () => {
  it.each([
    ['12,5', 'chf', 1250, 'CHF'],
    ['¥1,200', 'JPY', 120_000, 'JPY'],
    ['0', 'EUR', 0, 'EUR'],
    ['', 'EUR', null, null],
    ['', 'E', null, null],
  ])('parses "%s" "%s" as %s %s', (amountText, currencyText, salePriceAmount, saleCurrency) => {
    expect(parseSale(amountText, currencyText).data).toMatchObject({
      salePriceAmount,
      saleCurrency,
    });
  });

  it.each([
    ['-3', 'EUR', 'invalidPrice'],
    ['1000000000', 'EUR', 'priceTooHigh'],
    ['3', 'EUX', 'invalidCurrency'],
  ])('rejects "%s" "%s" with %s', (amountText, currencyText, expectedMessage) => {
    expect(parseSale(amountText, currencyText).error.issues[0].message).toBe(expectedMessage);
  });

  it('is absent from an edit of another kind', () => {
    expect(createBulkEditSchema([], formContext).parse({ location: 'Patio' })).toStrictEqual({
      location: 'Patio',
    });
  });

  it.each([SALE, { ...SALE, saleCurrency: 'DEM' }, {}])(
    'is unchanged by saving the form of %j',
    (fields) => {
      const plant = createPlantFixture(fields);
      const values = {
        ...toPlantFormValues(plant, '.'),
        saleCurrency: plant.saleCurrency ?? 'EUR',
      };

      const edit = createPlantEdit(
        plant,
        createPlantFormSchema({ ...formContext, plant }).parse(values),
      );

      expect(Object.keys(edit).filter((key) => key in SALE)).toEqual([]);
    },
  );
});

describe('selling a plant', () => {
  const plant = createPlantFixture({ priceAmount: 400, nextWateringDate: '2027-07-09' });

  async function sellPlant() {
    const context = await createSeededContext({
      plants: [plant],
      followUps: [createFollowUpFixture(plant)],
    });
    await editPlants(context, { plantIds: [plant.id], edit: SALE });
    return context;
  }

  it('keeps the purchase price in its own currency', async () => {
    const { readPlants } = await sellPlant();

    expect(await readPlants()).toMatchObject([{ ...SALE, priceAmount: 400, currency: 'EUR' }]);
  });

  it('clears the next watering date', async () => {
    const { readPlants } = await sellPlant();

    expect(await readPlants()).toMatchObject([{ nextWateringDate: null }]);
  });

  it('ends the follow-ups', async () => {
    const { database } = await sellPlant();

    expect(await database.runRead(selectFollowUps)).toEqual([]);
  });
});

it('keeps an earlier sale when its plant is among the newly sold', async () => {
  const plants = [createPlantFixture(SALE), createPlantFixture()];
  const context = await createSeededContext({ plants });

  await editPlants(context, {
    plantIds: plants.map(({ id }) => id),
    edit: { ...SALE, salePriceAmount: 100 },
  });

  expect(await context.readPlants()).toMatchObject([SALE, { salePriceAmount: 100 }]);
});

describe.each(['growing', 'given_away', 'dead'])('changing a sold plant to %s', (status) => {
  const plant = createPlantFixture(SALE);

  it('clears the sale', async () => {
    const context = await createSeededContext({ plants: [plant] });

    await editPlants(context, { plantIds: [plant.id], edit: { status } });

    expect(await context.readPlants()).toMatchObject([
      { salePriceAmount: null, saleCurrency: null, statusReason: null },
    ]);
  });

  it('restores the sale on undo', async () => {
    const context = await createSeededContext({ plants: [plant] });
    const result = await editPlants(context, { plantIds: [plant.id], edit: { status } });

    await undoChange(context, result);

    expect(await context.readPlants()).toEqual([plant]);
  });
});
