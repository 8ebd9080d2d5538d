import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../constants/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function BackButton({
  icon = 'chevron-left',
}: {
  icon?: 'chevron-left' | 'close';
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const label = icon === 'close' ? t('common.close') : t('common.back');
  return <IconButton icon={icon} label={label} onPress={() => navigation.goBack()} />;
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text variant="button" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

/** The header of a tab's first screen. `children` are its actions. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        variant="display"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  side: { minWidth: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  tabTitle: { flexGrow: 1 },
});
