import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';

/** A compact heading, which leaves room for the rows below it. */
export function StepTitle({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <LiveText variant="headline" role="heading">
        {title}
      </LiveText>
      <Text variant="callout" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4, paddingHorizontal: 2 } });
