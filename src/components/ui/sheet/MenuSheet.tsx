import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../constants/theme';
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
  actions: MenuAction[];
  /** Called before the chosen action as well as on dismissal. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('common.more')} onClose={onClose}>
      <SheetRows>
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
      </SheetRows>
    </Sheet>
  );
}
