import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface LetterJumpButtonProps {
  /** The key `null` stands for the names without an initial. */
  indexesByInitial: Map<string | null, number>;
  onJump: (itemIndex: number) => void;
}

/** Opens a grid of initials. An index along the screen edge would have targets of under 20 pt. */
export function LetterJumpButton({
  indexesByInitial,
  onJump,
}: LetterJumpButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort-alphabetical-variant"
        label={t('plants.jumpToLetter')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('plants.jumpToLetter')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.grid}>
            {Array.from(indexesByInitial, ([initial, itemIndex]) => (
              <Touchable
                key={itemIndex}
                aria-label={initial ?? t('plants.otherGenera')}
                onPress={() => {
                  setIsSheetOpen(false);
                  onJump(itemIndex);
                }}
                style={styles.touchTarget}
              >
                <View style={styles.tile}>
                  <Text variant="title" color="primary">
                    {initial ?? '#'}
                  </Text>
                </View>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  touchTarget: { width: '20%', padding: 4 },
  tile: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.primaryTint,
  },
}));
