import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export interface SaveButtonsProps {
  isSaveDisabled: boolean;
  onSave: () => void;
  /** Adds the button "Save and add another". */
  onSaveAndAddAnother?: () => void;
}

/** Stays on one line, because a second line of large text would leave no room above a keyboard. */
export function SaveButtons({
  isSaveDisabled,
  onSave,
  onSaveAndAddAnother,
}: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const secondaryProps = onSaveAndAddAnother && {
    label: t('plantForm.saveAndAddAnother'),
    isDisabled: isSaveDisabled,
    onPress: onSaveAndAddAnother,
  };
  return (
    <View style={styles.buttons}>
      {secondaryProps &&
        (isStacked ? (
          <IconButton icon="content-save-plus-outline" {...secondaryProps} />
        ) : (
          <Button variant="tinted" style={styles.secondary} {...secondaryProps} />
        ))}
      <Button
        label={t('common.save')}
        isDisabled={isSaveDisabled}
        onPress={onSave}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  secondary: { flexShrink: 1, paddingHorizontal: 18 },
  primary: { flexGrow: 1, paddingHorizontal: 18 },
});
