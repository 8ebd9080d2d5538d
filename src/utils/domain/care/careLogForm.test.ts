import { createMeasurementFixtures } from '../../../../test/fixtures/growthFixtures';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import {
  applyLogDate,
  createCareLogFormSchema,
  createCareLogFormValues,
  getFollowUpRequest,
  toCareLogInput,
} from './careLogForm';

const TODAY = '2027-07-10';
const FORMAT = { lengthUnit: 'inch', decimalSeparator: '.' };

function createValues(values, careLog?) {
  return createCareLogFormValues({ careLog, values }, TODAY, FORMAT);
}

function listErrors(values) {
  const { error } = createCareLogFormSchema(TODAY).safeParse(createValues(values));
  return error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

describe('sizes', () => {
  const [storedLog] = createMeasurementFixtures(createPlantFixture(), [[TODAY, 115, 80]]);

  it.each([
    [{ width: '4' }, []],
    [{ height: '4' }, []],
    [{ width: ' ' }, ['width: sizeRequired']],
    [{ width: '0' }, ['width: invalidSize']],
    [{ width: '4', height: 'tall' }, ['height: invalidSizeFormat']],
    [{ height: '2000' }, ['height: sizeTooLarge']],
  ])('validates the measurement %j', (sizes, expectedErrors) => {
    expect(listErrors({ type: 'measurement', ...sizes })).toEqual(expectedErrors);
  });

  it('ignores an invalid size once another type hides it', () => {
    expect(listErrors({ type: 'flowering', width: 'wide' })).toEqual([]);
  });

  it('keeps a stored size that the form shows rounded', () => {
    const input = toCareLogInput(createValues({ height: '4' }, storedLog), storedLog);

    expect(input).toMatchObject({ widthMillimeters: 115, heightMillimeters: 101.6 });
  });

  it('removes a stored size whose text was erased', () => {
    const input = toCareLogInput(createValues({ height: '' }, storedLog), storedLog);

    expect(input.heightMillimeters).toBeNull();
  });
});

it('drops a follow-up that was chosen before the type became flowering', () => {
  expect(getFollowUpRequest(createValues({ type: 'flowering', followUpDelay: 7 }))).toBeNull();
});

describe('the photos of a log of 1 May', () => {
  function listStoredDates(photoDates, redatesPhotos = null) {
    const photos = photoDates.map((takenAt) => ({ takenAt }));
    return applyLogDate(photos, { date: '2027-05-01', redatesPhotos }).map(
      ({ takenAt }) => takenAt,
    );
  }

  it('get that date when none has it', () => {
    expect(listStoredDates(['2027-05-03'])).toEqual(['2027-05-01']);
  });

  it('keep their dates when one has it', () => {
    expect(listStoredDates(['2027-05-01', '2027-05-03'])).toEqual(['2027-05-01', '2027-05-03']);
  });

  it('keep their dates when the user chooses so', () => {
    expect(listStoredDates(['2027-05-03'], false)).toEqual(['2027-05-03']);
  });

  it('always get that date when they have none', () => {
    expect(listStoredDates([null], false)).toEqual(['2027-05-01']);
  });
});
