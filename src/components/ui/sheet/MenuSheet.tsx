import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { IconName } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';
import { SheetRows } from './SheetRows';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  title?: string;
  /** A hairline separates the groups. */
  actionGroups: MenuAction[][];
  /** Called before the chosen action as well as on dismissal. */
  onClose: () => void;
}

export function MenuSheet({ title, actionGroups, onClose }: MenuSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('common.more')} onClose={onClose}>
      <SheetRows>
        {actionGroups.map((actions, groupIndex) => (
          <Fragment key={groupIndex}>
            {groupIndex > 0 && <View style={styles.divider} />}
            {actions.map(({ onPress, ...row }) => (
              <ListRow
                key={row.label}
                {...row}
                accessory={null}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
          </Fragment>
        ))}
      </SheetRows>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: 14, marginVertical: 4, backgroundColor: colors.border },
}));
