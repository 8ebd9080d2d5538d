import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface SheetHeaderProps {
  title?: string;
  /** Shown below the title. */
  subtitle?: ReactNode;
  /** Called when the user dismisses the sheet or the app navigates. It must unmount the sheet. */
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <View style={isStacked ? styles.stackedHeader : styles.header}>
      <View style={!isStacked && styles.titles}>
        {title !== undefined && (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
        {subtitle}
      </View>
      <View style={isStacked ? styles.stackedCloseButton : styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedHeader: { flexDirection: 'column-reverse' },
  titles: { flex: 1 },
  closeButton: { alignSelf: 'flex-start' },
  stackedCloseButton: { alignSelf: 'flex-end' },
});
