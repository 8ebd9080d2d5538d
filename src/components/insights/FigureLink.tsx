import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOpenFigure } from '../../hooks/insights/useOpenFigure';
import { useFormatters } from '../../hooks/useFormatters';
import type { Figure } from '../../utils/domain/insights/figures';
import { getFigureTitle } from '../../utils/localization/figureTexts';
import { Touchable } from '../ui/Touchable';

export interface FigureTarget {
  figure: Figure;
  /** `null` for all time. */
  year: number | null;
}

interface FigureLinkProps extends FigureTarget {
  /** Follows the figure's title in the accessibility label. */
  value: string;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the plants of the figure that `children` show. */
export function FigureLink({
  figure,
  year,
  value,
  isDisabled,
  style,
  children,
}: FigureLinkProps): ReactElement {
  const { t } = useTranslation();
  const openFigure = useOpenFigure();
  const field = getFigureTitle(figure, t, useFormatters());
  return (
    <Touchable
      aria-label={t('common.fieldValue', { field, value })}
      disabled={isDisabled}
      onPress={() => openFigure(figure, year)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
