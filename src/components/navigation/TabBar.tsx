import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useIsSelecting } from '../../hooks/stores/useSelectionStore';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { Icon } from '../ui/Icon';
import { BottomBar } from '../ui/layout/BottomBar';
import { TAB_ROLE } from '../ui/tabRole';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './routes';

const TABS = {
  PlantsTab: { icon: 'cactus', labelKey: 'plants.title' },
  CalendarTab: { icon: 'calendar-month-outline', labelKey: 'calendar.title' },
  SettingsTab: { icon: 'cog-outline', labelKey: 'settings.title' },
} as const;

/** Hidden during multi-select, when the selection bar takes its place. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useIsSelecting()) return null;

  return (
    <BottomBar role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, labelKey } = TABS[name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 6, paddingVertical: 8 },
  indicator: {
    paddingHorizontal: 17,
    paddingVertical: 4,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
