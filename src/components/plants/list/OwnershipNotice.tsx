import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import type { OwnershipAnswer, OwnershipVerdict } from '../../../utils/domain/search/ownership';
import { PlantName } from '../../shared/PlantName';
import { Notice } from '../../ui/feedback/Notice';
import type { IconName } from '../../ui/Icon';

const VERDICT_STYLES: Record<OwnershipVerdict, { icon: IconName; tone: Tone }> = {
  owned: { icon: 'check-circle', tone: 'primary' },
  probablyOwned: { icon: 'check-circle', tone: 'primary' },
  similar: { icon: 'approximately-equal-box', tone: 'warning' },
  ownedBefore: { icon: 'history', tone: 'neutral' },
  notOwned: { icon: 'sprout-outline', tone: 'neutral' },
};

export function OwnershipNotice({ answer }: { answer: OwnershipAnswer }): ReactElement | null {
  const { t } = useTranslation();
  const { verdict, bestMatch } = answer;
  if (verdict === null) return null;
  return (
    <View style={styles.notice}>
      <Notice
        {...VERDICT_STYLES[verdict]}
        titleVariant="title"
        title={t(`ownership.${verdict}.title`)}
        message={t(`ownership.${verdict}.message`)}
        detail={bestMatch && <PlantName plant={bestMatch} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 8 } });
