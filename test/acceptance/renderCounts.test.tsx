import { waitFor } from '@testing-library/react-native';
import * as plantSummaryModule from '../../src/components/shared/PlantSummary';
import { createPlantFixtures } from '../fixtures/recordFixtures';
import { listRowNames } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import {
  createRowPattern,
  pressButton,
  selectPlantRows,
  toggleCheckbox,
} from '../helpers/userActions';

const renderSummary = jest.spyOn(plantSummaryModule, 'PlantSummary');
const plants = createPlantFixtures(4, { intervalSummer: 7, nextWateringDate: '2027-07-09' });

function listRenderedNames() {
  return renderSummary.mock.calls.map(([{ plant }]) => plant.name);
}

it('re-renders only the two rows of a selected plant', async () => {
  await renderApp({ plants });
  await selectPlantRows('Plant 1');
  renderSummary.mockClear();

  await toggleCheckbox(createRowPattern('Plant 2'));

  expect(listRenderedNames()).toEqual(['Plant 2', 'Plant 2']);
});

it('re-renders only the remaining row of a watered plant', async () => {
  await renderApp({ plants });
  await waitFor(() => expect(listRowNames()).toHaveLength(8));
  renderSummary.mockClear();

  await pressButton('Water Plant 2');

  await waitFor(() => expect(listRowNames()).toHaveLength(7));
  expect(listRenderedNames()).toEqual(['Plant 2']);
});
