import { useLocales } from 'expo-localization';
import { useMemo, useState } from 'react';

import { type DateAmbiguity, getLocaleDateOrder } from '../../utils/importExport/cells/dateOrder';
import type { DateOrder } from '../../utils/importExport/cells/parseDateCell';
import { proposeMapping } from '../../utils/importExport/spreadsheet/mapping/proposeMapping';
import {
  inferSheetDateOrder,
  type SheetImport,
} from '../../utils/importExport/spreadsheet/rows/createRowConverter';
import type { ColumnMapping, Spreadsheet } from '../../utils/importExport/spreadsheet/spreadsheet';
import { useDefaultCurrency } from '../settings/useSettings';

export interface SheetChoices {
  sheetImport: SheetImport;
  dateAmbiguity: DateAmbiguity | null;
  hasEditedMapping: boolean;
  setSheetIndex: (sheetIndex: number) => void;
  setMapping: (mapping: ColumnMapping) => void;
  setDateOrder: (dateOrder: DateOrder) => void;
}

/** Holds the user's choices about how to read `spreadsheet`. Each defaults to a proposal. */
export function useSheetChoices({ fileName, sheets }: Spreadsheet): SheetChoices {
  const defaultCurrency = useDefaultCurrency();
  const [{ languageTag }] = useLocales();
  const [sheetIndex, setSheetIndex] = useState(0);
  const [mappingsBySheetIndex, setMappingsBySheetIndex] = useState<Record<number, ColumnMapping>>(
    {},
  );
  const [chosenDateOrder, setDateOrder] = useState<DateOrder>();

  const sheet = sheets[sheetIndex] ?? sheets[0];
  const proposedMapping = useMemo(() => proposeMapping(sheet), [sheet]);
  const mapping = mappingsBySheetIndex[sheetIndex] ?? proposedMapping;
  const { dateOrder: inferredDateOrder, ambiguity } = useMemo(
    () => inferSheetDateOrder(sheet, mapping, getLocaleDateOrder(languageTag)),
    [sheet, mapping, languageTag],
  );
  // A choice made for another sheet or mapping must not override an order that this one proves.
  const dateOrder = ambiguity && chosenDateOrder ? chosenDateOrder : inferredDateOrder;

  return {
    sheetImport: { fileName, sheet, mapping, dateOrder, defaultCurrency },
    dateAmbiguity: ambiguity,
    hasEditedMapping: Object.keys(mappingsBySheetIndex).length > 0,
    setSheetIndex,
    setMapping: (newMapping) =>
      setMappingsBySheetIndex({ ...mappingsBySheetIndex, [sheetIndex]: newMapping }),
    setDateOrder,
  };
}
