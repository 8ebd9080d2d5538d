import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';

/** A compact heading, which leaves room for the rows below it. */
export function StepTitle({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="headline" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4, paddingHorizontal: 2 } });
