import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { GrowthForm } from '../../../utils/domain/plants/growthForm';
import { GrowthFormGroup } from '../GrowthFormGroup';
import { GrowthFormImage } from '../GrowthFormImage';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';

/** With neither `icon` nor `growthForm`, the illustration is a large group of drawings. */
interface EmptyStateProps {
  /** For a failure or a missing record. */
  icon?: IconName;
  tone?: Tone;
  /** For a section without content. */
  growthForm?: GrowthForm;
  title: string;
  message: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  growthForm,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  // With large text, an illustration would push the actions off the screen.
  const hasIllustration = !useIsStackedLayout();
  const isLarge = !icon && !growthForm;
  return (
    // Large text can overflow a screen. Inside a list the content fits, and only the list scrolls.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {hasIllustration && (
        <View style={styles.illustration}>
          {icon && <IconBadge icon={icon} tone={tone} size={64} />}
          {growthForm && <GrowthFormImage form={growthForm} size={96} />}
          {isLarge && <GrowthFormGroup size={136} />}
        </View>
      )}
      <Text variant={isLarge ? 'headline' : 'title'} role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 24 },
  illustration: { alignSelf: 'center', marginBottom: 8 },
  actions: { gap: 4, marginTop: 16 },
});
