import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';

/** A padded surface. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A surface whose children are rows, with a hairline between them. */
export function RowCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={[styles.card, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface CardSegmentProps extends SegmentPosition, Pick<ViewProps, 'style'> {
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a `RowCard` within the margins. */
export function CardSegment({
  isFirst,
  isLast,
  isHighlighted,
  style,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        isHighlighted && styles.highlighted,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    marginHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    // Equals the first segment's top border, so that a recycled row keeps its measured height.
    paddingTop: 1,
  },
  firstSegment: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  highlighted: { backgroundColor: colors.primaryTint },
}));
