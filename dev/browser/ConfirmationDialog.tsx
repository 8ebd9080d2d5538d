import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/layout/Card';
import { Text } from '../../src/components/ui/Text';
import { COLORS, RADII } from '../../src/constants/theme';
import { MaxFontScaleContext } from '../../src/hooks/ui/useMaxFontScale';
import { ColorSchemeContext } from '../../src/hooks/ui/useTheme';
import { useDialogStore } from './browserSystemUi';

/** Stands in for the native alert. It cannot scroll, so its text does not scale. */
export function ConfirmationDialog(): ReactElement | null {
  const { dialog, appearance } = useDialogStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!dialog) return null;
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <MaxFontScaleContext value={1}>
        <View style={styles.backdrop}>
          <Card role="alertdialog" aria-modal aria-label={dialog.title} style={styles.dialog}>
            <Text variant="title">{dialog.title}</Text>
            <Text color="textSecondary">{dialog.message}</Text>
            <View style={styles.actions}>
              <Button
                variant="tinted"
                tone="neutral"
                size="small"
                label={dialog.cancelLabel}
                onPress={() => dialog.resolve(false)}
              />
              <Button
                size="small"
                tone={dialog.isDestructive ? 'danger' : 'primary'}
                label={dialog.confirmLabel}
                onPress={() => dialog.resolve(true)}
              />
            </View>
          </Card>
        </View>
      </MaxFontScaleContext>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: COLORS.light.scrim,
  },
  dialog: { padding: 24, borderRadius: RADII.sheet },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 8,
  },
});
