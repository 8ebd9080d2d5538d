import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/components/App';
import type { SqlConnection, SqlValue } from '../../src/utils/services/SqlConnection';
import { createFakeCamera } from '../fakes/createFakeCamera';
import type { NodeServices } from '../fakes/createNodeServices';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { resetStores } from '../fakes/resettableZustand';
import { type CollectionSeed, seedCollection } from '../fixtures/recordFixtures';
import { createTestContext, createTestServices } from './createTestContext';

/** Renders the app on whatever `services` has stored, and waits for its first screen. */
export async function launchApp(services: NodeServices) {
  let connection: SqlConnection;
  const openSqlConnection = async (fileName) =>
    (connection = await services.openSqlConnection(fileName));
  const { cameraDevice, FakeCamera } = createFakeCamera(services);
  await render(
    <App
      services={{ ...services, openSqlConnection }}
      Camera={FakeCamera}
      DateTimePicker={FakeDateTimePicker}
    />,
  );
  await screen.findAllByRole('heading');
  return {
    services,
    cameraDevice,
    /** Runs SQL on the app's connection, to check what is stored or to inject a fault. */
    executeSql: (sql: string, params?: SqlValue[]) => connection.executeSql(sql, params),
  };
}

/** Stores `seed`, then renders the app. The clock reads noon on Saturday 10 July 2027. */
export async function renderApp(seed: CollectionSeed = {}, services = createTestServices()) {
  const { database } = await createTestContext(services);
  await seedCollection(database, seed);
  await database.close();
  return launchApp(services);
}

/** Unmounts the app, waits until it has closed its database, and launches it again. */
export async function restartApp({ services, executeSql }: Awaited<ReturnType<typeof launchApp>>) {
  await screen.unmount();
  await waitFor(() => expect(executeSql('SELECT 1')).rejects.toBeDefined());
  resetStores();
  return launchApp(services);
}
