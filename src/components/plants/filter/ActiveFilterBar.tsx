import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import {
  EMPTY_FILTER,
  isFilterActive,
  listSelectedOptions,
} from '../../../utils/domain/plants/plantFilter';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { BottomBar } from '../../ui/layout/BottomBar';
import { LiveText } from '../../ui/LiveText';

/**
 * Names the active filters, whose chips scroll out of view. It is below the list, so that no chip
 * moves when it appears.
 */
export function ActiveFilterBar(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { describeStatusOption } = usePlantFormatters();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  if (!isFilterActive(settings)) return null;

  const { statusFilter, locationFilter, genusFilter } = settings;
  const statusText = listSelectedOptions(statusFilter)
    .map(describeStatusOption)
    .join(t('common.listSeparator'));
  const filters = joinDetails([locationFilter, genusFilter, statusText]);
  return (
    <BottomBar style={styles.bar}>
      <Icon name="tune-variant" size={18} color="primary" />
      <LiveText variant="calloutStrong" color="primary" numberOfLines={2} style={styles.text}>
        {t('plants.activeFilters', { filters })}
      </LiveText>
      <IconButton
        variant="plain"
        icon="close"
        label={t('plants.showAllPlants')}
        onPress={() => updateSettings.mutate(EMPTY_FILTER)}
      />
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
