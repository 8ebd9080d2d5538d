import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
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

interface TitleLineProps {
  /** The width of the header's leading side minus that of its trailing side. */
  sideWidthDifference: number;
  children: ReactNode;
}

/**
 * Centers a text on the screen, except in the stacked layout. A spacer widens the narrower side,
 * and shrinks before the text wraps or is truncated.
 */
function TitleLine({ sideWidthDifference, children }: TitleLineProps): ReactNode {
  const isStacked = useIsStackedLayout();
  if (isStacked) return children;
  return (
    <View style={[styles.line, sideWidthDifference < 0 && styles.reversedLine]}>
      <View style={styles.lineText}>{children}</View>
      <View style={[styles.spacer, { width: Math.abs(sideWidthDifference) }]} />
    </View>
  );
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps a short title beside `trailing` in the stacked layout, which saves a row. */
  isTitleInline?: boolean;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  isTitleInline = false,
}: ScreenHeaderProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const [leadingWidth, setLeadingWidth] = useState(MIN_TOUCH_SIZE);
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);
  const hasTitlesBelow = isStacked && Boolean(trailing) && !isTitleInline;
  const align = isStacked ? undefined : 'center';
  const sideWidthDifference = leadingWidth - trailingWidth;
  const titles = (
    <>
      {title !== undefined && (
        <TitleLine sideWidthDifference={sideWidthDifference}>
          <Text variant="button" role="heading" align={align} numberOfLines={3}>
            {title}
          </Text>
        </TitleLine>
      )}
      {subtitle !== undefined && (
        <TitleLine sideWidthDifference={sideWidthDifference}>
          <Text
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={isStacked ? 3 : 1}
          >
            {subtitle}
          </Text>
        </TitleLine>
      )}
    </>
  );
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View style={styles.header}>
        <View
          onLayout={({ nativeEvent }) => setLeadingWidth(nativeEvent.layout.width)}
          style={styles.side}
        >
          {leading}
        </View>
        <View style={styles.titles}>{!hasTitlesBelow && titles}</View>
        <View
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
          style={!isStacked && styles.side}
        >
          {trailing}
        </View>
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
  line: { flexDirection: 'row', justifyContent: 'center' },
  reversedLine: { flexDirection: 'row-reverse' },
  lineText: { maxWidth: '100%' },
  spacer: { flexShrink: 1 },
  titlesBelow: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  tabTitle: { flexGrow: 1 },
});
