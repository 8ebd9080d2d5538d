import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SnoozeSheet } from '../../care/SnoozeSheet';
import { MoveBackSheet } from '../../locations/MoveBackSheet';
import { Button, type ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { BulkActionSheet } from './BulkActionSheet';

interface BulkActionsButtonProps extends Pick<ButtonProps, 'style'> {
  plantIds: string[];
  /** Without it, the button is an icon. */
  label?: string;
  onWater?: () => void;
}

export function BulkActionsButton({
  plantIds,
  label,
  style,
  onWater,
}: BulkActionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'snooze' | 'moveBack' | null>(null);
  const buttonProps = { isDisabled: plantIds.length === 0, onPress: () => setOpenSheet('actions') };
  const sheetProps = { plantIds, onClose: () => setOpenSheet(null) };
  return (
    <>
      {label === undefined ? (
        <IconButton icon="dots-horizontal" label={t('common.more')} {...buttonProps} />
      ) : (
        <Button variant="tinted" label={label} style={style} {...buttonProps} />
      )}
      {openSheet === 'actions' && (
        <BulkActionSheet
          {...sheetProps}
          onWater={onWater}
          onSnooze={() => setOpenSheet('snooze')}
          onMoveBack={() => setOpenSheet('moveBack')}
        />
      )}
      {openSheet === 'snooze' && <SnoozeSheet {...sheetProps} />}
      {openSheet === 'moveBack' && <MoveBackSheet {...sheetProps} />}
    </>
  );
}
