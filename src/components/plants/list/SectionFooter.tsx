import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { StartRoundButton } from '../../locations/StartRoundButton';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/layout/Card';
import type { PlantListItem } from './listItems';

interface SectionFooterProps {
  item: Extract<PlantListItem, { type: 'sectionFooter' }>;
  onToggle: () => void;
}

/** The last row of a watering section's card. */
export function SectionFooter({ item, onToggle }: SectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const isSelecting = useIsSelecting();
  const { hasExpander, isExpanded, hasRound } = item;
  const { plants } = item.section;
  return (
    <CardSegment isFirst={false} isLast>
      <View style={hasRound && styles.buttons}>
        {hasExpander && (
          <Button
            variant="text"
            label={
              isExpanded ? t('plants.showFewer') : t('common.showAll', { total: plants.length })
            }
            onPress={onToggle}
          />
        )}
        {hasRound && (
          <StartRoundButton
            size="small"
            duePlants={plants}
            isDisabled={isSelecting}
            style={styles.roundButton}
          />
        )}
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  roundButton: { marginLeft: 'auto' },
});
