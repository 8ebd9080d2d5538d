import type { Database } from '../database/Database';
import type { Services } from '../services/Services';

/** The first parameter of every command. */
export interface CommandContext extends Services {
  database: Database;
}
