import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SCREEN_MARGIN } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BottomBar } from '../ui/layout/BottomBar';
import { LiveText } from '../ui/LiveText';

interface FilterBarProps {
  filterText: string;
  /** The accessibility label of the button that calls `onClear`. */
  clearLabel: string;
  onClear: () => void;
}

/** Names the active filters at the bottom of a screen. */
export function FilterBar({ filterText, clearLabel, onClear }: FilterBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomBar style={styles.bar}>
      <Icon name="tune-variant" size={18} color="primary" />
      <LiveText variant="calloutStrong" color="primary" numberOfLines={2} style={styles.text}>
        {t('plants.activeFilters', { filters: filterText })}
      </LiveText>
      <IconButton variant="plain" icon="close" label={clearLabel} onPress={onClear} />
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
