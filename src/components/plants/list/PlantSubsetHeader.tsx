import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setSelection } from '../../../hooks/stores/useSelectionStore';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

interface PlantSubsetHeaderProps {
  title: string;
  subtitle: string;
  /** Listed in a menu after the action that starts multi-select, which otherwise is a button. */
  actions?: MenuAction[];
}

export function PlantSubsetHeader({
  title,
  subtitle,
  actions = [],
}: PlantSubsetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectAction = {
    icon: 'checkbox-multiple-marked-circle-outline',
    label: t('selection.start'),
    onPress: () => setSelection([]),
  } as const;
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        trailing={
          actions.length === 0 ? (
            <IconButton {...selectAction} />
          ) : (
            <IconButton
              icon="dots-horizontal"
              label={t('common.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {isMenuOpen && (
        <MenuSheet
          actionGroups={[[selectAction, ...actions]]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
