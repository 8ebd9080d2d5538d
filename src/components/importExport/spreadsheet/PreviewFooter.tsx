import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportMode } from '../../../utils/importExport/importPlan';
import { Button } from '../../ui/Button';
import { ActionBar } from '../../ui/layout/Screen';

interface PreviewFooterProps {
  /** The plants that each mode adds under the plant limit. */
  addedPlantCounts: Record<ImportMode, number>;
  hasOwnedRows: boolean;
  /** Both modes add them. */
  hasWishes: boolean;
  /** True while the preview predates the user's latest choice. */
  isUpdating: boolean;
  onImport: (mode: ImportMode) => void;
}

export function PreviewFooter({
  addedPlantCounts,
  hasOwnedRows,
  hasWishes,
  isUpdating,
  onImport,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const primaryMode = hasOwnedRows ? 'onlyNew' : 'all';
  const importLabel =
    addedPlantCounts.all > 0
      ? t('spreadsheet.preview.import', { count: addedPlantCounts.all })
      : t('archive.import.start');
  return (
    <ActionBar>
      <Button
        label={hasOwnedRows ? t('archive.import.addOnlyNew') : importLabel}
        isDisabled={addedPlantCounts[primaryMode] === 0 && !hasWishes}
        isBusy={isUpdating}
        onPress={() => onImport(primaryMode)}
      />
      {hasOwnedRows && (
        <Button
          variant="tinted"
          label={t('archive.import.addAll')}
          isDisabled={addedPlantCounts.all === 0 || isUpdating}
          onPress={() => onImport('all')}
        />
      )}
    </ActionBar>
  );
}
