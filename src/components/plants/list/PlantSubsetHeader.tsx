import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setSelection } from '../../../hooks/stores/useSelectionStore';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

interface PlantSubsetHeaderProps {
  title: string;
  subtitle: string;
  /** Listed in the menu after the action that starts multi-select. */
  actions?: MenuAction[];
}

export function PlantSubsetHeader({
  title,
  subtitle,
  actions = [],
}: PlantSubsetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectAction: MenuAction = {
    icon: 'checkbox-multiple-marked-circle-outline',
    label: t('selection.start'),
    onPress: () => setSelection([]),
  };
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet actions={[selectAction, ...actions]} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
