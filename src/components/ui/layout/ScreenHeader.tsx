import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { MaxFontScaleContext } from '../../../hooks/ui/useMaxFontScale';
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
  const isStacked = useIsStackedLayout();
  const hasTitlesBelow = isStacked && Boolean(trailing);
  const align = isStacked ? undefined : 'center';
  const titles = (
    <>
      {title !== undefined && (
        <Text variant="button" role="heading" align={align} numberOfLines={3}>
          {title}
        </Text>
      )}
      {subtitle !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          align={align}
          numberOfLines={isStacked ? 2 : 1}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.titles}>{!hasTitlesBelow && titles}</View>
        <View style={!isStacked && styles.side}>{trailing}</View>
      </View>
      {hasTitlesBelow && <View style={styles.titlesBelow}>{titles}</View>}
    </MaxFontScaleContext>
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
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.header, isStacked && styles.wrappingHeader]}>
      <Text
        variant="display"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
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
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0 },
  side: { minWidth: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  titlesBelow: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  tabTitle: { flexGrow: 1 },
});
