import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FREE_PLANT_LIMIT } from '../../constants/limits';
import { RADII } from '../../constants/theme';
import { usePlantCapacity } from '../../hooks/purchase/usePlantCapacity';
import { usePurchaseStore } from '../../hooks/stores/usePurchaseStore';
import { useUpgradeSheetStore } from '../../hooks/stores/useUpgradeSheetStore';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout/Card';
import { Rosette } from '../ui/Rosette';
import { Text } from '../ui/Text';
import { PurchaseNotice } from './PurchaseNotice';

function FreePlanCard({ plantCount }: { plantCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUpgradeSheet } = useUpgradeSheetStore();
  const { isAwaitingApproval } = usePurchaseStore();
  const isCompactLayout = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const usage = { plantCount, limit: FREE_PLANT_LIMIT };
  return (
    <Card>
      <View style={styles.summary}>
        {!isCompactLayout && <Rosette size={48} />}
        <View
          accessible
          aria-label={t('purchase.plan.usageLabel', usage)}
          style={[styles.texts, isStacked && styles.fullWidth]}
        >
          <Text variant="title">{t('purchase.plan.usage', usage)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('purchase.plan.free')}
          </Text>
        </View>
        <Button size="small" label={t('purchase.plan.upgrade')} onPress={openUpgradeSheet} />
      </View>
      <View style={styles.meter}>
        {Array.from({ length: FREE_PLANT_LIMIT }, (_, index) => (
          <View key={index} style={[styles.segment, index < plantCount && styles.usedSegment]} />
        ))}
      </View>
      {plantCount > FREE_PLANT_LIMIT && (
        <Text variant="caption" color="textSecondary">
          {t('purchase.plan.overLimit')}
        </Text>
      )}
      {isAwaitingApproval && <PurchaseNotice type="pending" />}
    </Card>
  );
}

function UnlimitedPlanCard({ plantCount }: { plantCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <Card style={styles.summary}>
      {!isStacked && <Rosette size={48} />}
      <View accessible style={styles.texts}>
        <Text variant="title">{t('purchase.benefits.unlimited')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('purchase.plan.plantCount', { count: plantCount })}
        </Text>
      </View>
    </Card>
  );
}

export function PlanCard(): ReactElement | null {
  const capacity = usePlantCapacity().data;
  if (capacity === undefined) return null;
  return capacity.proUnlocked ? (
    <UnlimitedPlanCard plantCount={capacity.plantCount} />
  ) : (
    <FreePlanCard plantCount={capacity.plantCount} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  texts: { flexGrow: 1, flexBasis: 80 },
  fullWidth: { flexBasis: '100%' },
  meter: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: RADII.round, backgroundColor: colors.border },
  usedSegment: { backgroundColor: colors.primary },
}));
