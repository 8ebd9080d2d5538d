import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CollapsibleFieldsProps {
  title: string;
  summary: string;
  icon: IconName;
  /** The form values that `children` edit. An error in one of them expands the section. */
  fieldNames: readonly string[];
  children: ReactNode;
}

/** A row of a `RowCard` that expands in place. */
export function CollapsibleFields({
  title,
  summary,
  icon,
  fieldNames,
  children,
}: CollapsibleFieldsProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const { errors, submitCount } = useFormState();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = fieldNames.some((name) => name in errors);

  // Changes when an error appears, and with each submission that it rejects.
  const errorRevision = hasError ? submitCount : null;
  const [previousErrorRevision, setPreviousErrorRevision] = useState(errorRevision);
  if (errorRevision !== previousErrorRevision) {
    setPreviousErrorRevision(errorRevision);
    if (hasError) setIsExpanded(true);
  }

  // A summary that changed its line count during editing would move the fields.
  const [collapsedSummary, setCollapsedSummary] = useState(summary);
  if (!isExpanded && collapsedSummary !== summary) setCollapsedSummary(summary);
  const isSummaryOutdated = collapsedSummary !== summary;
  const [textsHeight, setTextsHeight] = useState(0);

  return (
    <View>
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {!isStacked && (
          <Icon
            name={hasError ? 'alert-circle-outline' : icon}
            color={hasError ? 'danger' : 'primary'}
          />
        )}
        <View
          onLayout={({ nativeEvent }) => setTextsHeight(nativeEvent.layout.height)}
          style={[styles.texts, isSummaryOutdated && { minHeight: textsHeight }]}
        >
          <Text color={hasError ? 'danger' : 'text'}>{title}</Text>
          {!isSummaryOutdated && (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  texts: { flex: 1, justifyContent: 'center' },
  fields: { gap: 12, padding: 14, paddingTop: 6 },
});
