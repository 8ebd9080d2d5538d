import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { Button } from '../Button';
import { CancelButton } from '../CancelButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

/** Leaves room above the keyboard for the focused field's error or suggestions. */
const KEYBOARD_CLEARANCE = 88;

interface FormScreenProps {
  title: string;
  subtitle?: ReactNode;
  isSaveDisabled: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  isSaveDisabled,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leading={<CancelButton onPress={() => navigation.goBack()} />}
        trailing={
          <Button
            size="small"
            label={t('common.save')}
            isDisabled={isSaveDisabled}
            onPress={onSave}
          />
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
