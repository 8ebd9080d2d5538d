import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/localization/joinDetails';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/layout/Section';
import { Touchable } from '../ui/Touchable';

interface InsightSectionProps {
  title: string;
  detail?: string;
  /** Opens the whole of which `children` show a part. */
  onOpen?: () => void;
  children: ReactNode;
}

export function InsightSection({
  title,
  detail,
  onOpen,
  children,
}: InsightSectionProps): ReactElement {
  const header = <SectionHeader title={title} detail={detail} />;
  return (
    <View>
      {onOpen ? (
        <Touchable
          aria-label={joinDetails([title, detail])}
          onPress={() => onOpen()}
          style={styles.link}
        >
          <View style={styles.header}>{header}</View>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Touchable>
      ) : (
        header
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  header: { flex: 1 },
});
