import { openCollection } from '../../src/utils/commands/startup/openCollection';
import { createNodeServices, type NodeServices } from '../fakes/createNodeServices';

const createdServices: NodeServices[] = [];

afterAll(() => createdServices.forEach((services) => services.deleteAllFiles()));

/** Returns services whose files are deleted after the last test of the file. */
export function createTestServices() {
  const services = createNodeServices();
  createdServices.push(services);
  return services;
}

/** Returns a command context on an empty collection. */
export async function createTestContext(services = createTestServices()) {
  const { database } = await openCollection(services);
  return { ...services, database };
}
