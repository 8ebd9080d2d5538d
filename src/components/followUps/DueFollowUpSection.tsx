import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/theme';
import { useDueFollowUpGroups, useHasFollowUpError } from '../../hooks/followUps/useFollowUps';
import { useIsSelecting } from '../../hooks/stores/useSelectionStore';
import { PagedRowCard } from '../ui/layout/PagedRowCard';
import { SectionHeader } from '../ui/layout/Section';
import { FollowUpErrorNotice } from './FollowUpErrorNotice';
import { FollowUpRow } from './FollowUpRow';

/** The section of the plant list below "Time to Water". Renders nothing while none is due. */
export function DueFollowUpSection(): ReactElement | null {
  const { t } = useTranslation();
  const isSelecting = useIsSelecting();
  const hasError = useHasFollowUpError();
  const groups = useDueFollowUpGroups();
  if (hasError) {
    return (
      <View style={styles.section}>
        <FollowUpErrorNotice />
      </View>
    );
  }
  if (groups.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('followUps.title')} count={groups.length} />
      <PagedRowCard
        items={groups}
        renderRow={(group) => (
          <FollowUpRow key={group.key} group={group} isDisabled={isSelecting} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 } });
