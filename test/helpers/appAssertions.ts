import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** FlashList recycles rows and positions them with `top`, so tree order is not screen order. */
function getVerticalOffset(element) {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getVerticalOffset(element.parent);
}

export function sortByScreenOrder(elements) {
  return elements.sort((first, second) => getVerticalOffset(first) - getVerticalOffset(second));
}

/** Returns the names of the list's rows, top to bottom. A due plant has two rows. */
export function listRowNames() {
  return sortByScreenOrder(screen.queryAllByLabelText(/ · /)).map(
    (row) => row.props.accessibilityLabel.split(' · ')[0],
  );
}

export function waitForRowNames(expectedNames: string[]) {
  return waitFor(() => expect(listRowNames()).toEqual(expectedNames));
}

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

export async function countRows({ executeSql }, tableName: string) {
  const [[rowCount]] = await executeSql(`SELECT count(*) FROM ${tableName}`);
  return rowCount;
}

export function waitForRows({ executeSql }, sql: string, expectedRows: unknown[][]) {
  return waitFor(async () => expect(await executeSql(sql)).toEqual(expectedRows));
}
