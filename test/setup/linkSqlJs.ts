// `SqlJsDatabase` is the real sql.js class, which SqlJsEnvironment has already initialized.
jest.mock('sql.js', () => async () => ({ Database: globalThis.SqlJsDatabase }));
