import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { openCollection } from '../../src/utils/commands/startup/openCollection';
import { createNodeServices, type NodeServices } from '../fakes/createNodeServices';

const createdServices: NodeServices[] = [];
let emptyDatabaseBytes: Buffer | undefined;

afterAll(() => createdServices.forEach((services) => services.deleteAllFiles()));

/** Returns services whose files are deleted after the last test of the file. */
export function createTestServices() {
  const services = createNodeServices();
  createdServices.push(services);
  return services;
}

async function createEmptyDatabaseBytes() {
  const services = createTestServices();
  const { database } = await openCollection(services);
  await database.close();
  return readFileSync(services.databaseFiles.getFilePath());
}

/** Returns a command context on the database that `services` has stored, or on an empty one. */
export async function createTestContext(services = createTestServices()) {
  const filePath = services.databaseFiles.getFilePath();
  if (!existsSync(filePath)) {
    // The migrations take longer than most tests, so they run once per test file.
    emptyDatabaseBytes ??= await createEmptyDatabaseBytes();
    writeFileSync(filePath, emptyDatabaseBytes);
  }
  const { database } = await openCollection(services);
  return { ...services, database };
}
