import { createMeasurementFixtures } from '../../../../test/fixtures/growthFixtures';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createGrowthChartData } from './growthSeries';

function createChart(...rows) {
  return createGrowthChartData(createMeasurementFixtures(createPlantFixture(), rows));
}

function listFractions({ seriesList }, fractionName) {
  return seriesList.map(({ points }) => points.map((point) => point[fractionName]));
}

it('returns null for one measurement', () => {
  expect(createChart(['2027-01-01', 40, 30])).toBeNull();
});

it('returns null for one width and one height', () => {
  expect(createChart(['2027-01-01', 40], ['2027-02-01', null, 30])).toBeNull();
});

it('positions the points by date', () => {
  const chart = createChart(['2027-01-01', 40], ['2027-01-03', 45], ['2027-01-21', 50]);

  expect(listFractions(chart, 'timeFraction')).toEqual([[0, 0.1, 1]]);
});

it('gives measurements of one day the same position on a longer axis', () => {
  const chart = createChart(['2027-01-01', 40], ['2027-01-01', 45], ['2027-01-21', 50]);

  expect(listFractions(chart, 'timeFraction')).toEqual([[0, 0, 1]]);
});

it('spreads the points when all measurements are of one day', () => {
  const chart = createChart(['2027-01-01', 40], ['2027-01-01', 45]);

  expect(listFractions(chart, 'timeFraction')).toEqual([[0, 1]]);
});

it('falls for a shrinking plant', () => {
  const chart = createChart(['2027-01-01', 50], ['2027-02-01', 60], ['2027-03-01', 40]);

  expect(listFractions(chart, 'sizeFraction')).toEqual([[0.5, 1, 0]]);
});

it('centres a constant size', () => {
  const chart = createChart(['2027-01-01', 50], ['2027-02-01', 50]);

  expect(listFractions(chart, 'sizeFraction')).toEqual([[0.5, 0.5]]);
});

it('draws widths and heights on one scale', () => {
  const chart = createChart(['2027-01-01', 60, 20], ['2027-02-01', 100, 40]);

  expect(listFractions(chart, 'sizeFraction')).toEqual([
    [0.5, 1],
    [0, 0.25],
  ]);
});

it('leaves out a measurement that has no charted size', () => {
  const chart = createChart(
    ['2026-01-01', 90],
    ['2026-06-01', null],
    ['2027-01-01', null, 20],
    ['2027-02-01', null, 30],
  );

  expect(chart).toMatchObject({
    measurementCount: 2,
    startDate: '2027-01-01',
    seriesList: [{ dimension: 'height' }],
  });
});
