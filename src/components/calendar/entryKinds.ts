import type { TFunction } from 'i18next';
import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../constants/careTypes';
import type { ColorName, Tone } from '../../constants/theme';
import type { EntryKind } from '../../utils/domain/calendar/dayEntries';
import type { IconName } from '../ui/Icon';

interface KindAppearance {
  icon: IconName;
  tone: Tone;
  iconColor: ColorName;
}

export function getKindLabel(kind: EntryKind, t: TFunction): string {
  if (kind === 'followUp') return t('calendar.followUp');
  if (kind === 'due') return t('calendar.wateringDue');
  return t(`careDone.${kind}`);
}

export function getKindAppearance(kind: EntryKind): KindAppearance {
  if (kind === 'followUp') return { icon: 'repeat', tone: 'neutral', iconColor: 'text' };
  if (kind === 'due') return { icon: 'water-outline', tone: 'water', iconColor: 'water' };
  return { icon: CARE_TYPE_ICONS[kind], tone: CARE_TYPE_TONES[kind], iconColor: kind };
}
