import type { NodeServices } from '../fakes/createNodeServices';

/** Returns services that await `beforeStatement` before each statement. It can delay or throw. */
export function interceptSql(
  services: NodeServices,
  beforeStatement: (sql: string, params: unknown) => unknown,
): NodeServices {
  async function openSqlConnection(fileName?: string) {
    const connection = await services.openSqlConnection(fileName);
    const executeSql: typeof connection.executeSql = async (sql, params) => {
      await beforeStatement(sql, params);
      return connection.executeSql(sql, params);
    };
    return { ...connection, executeSql };
  }
  return { ...services, openSqlConnection };
}
