import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import { useWishSearch } from '../../../hooks/wishlist/useWishes';
import {
  isOwnedStatus,
  type OwnershipResult,
  type OwnershipStatus,
} from '../../../utils/domain/search/ownership';
import { PlantName } from '../../shared/PlantName';
import { Notice } from '../../ui/feedback/Notice';
import type { IconName } from '../../ui/Icon';
import { WishNotice } from '../../wishlist/WishNotice';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
  /** True if the message continues with the name of the best match. */
  showsName: boolean;
}

const STATUS_APPEARANCES: Record<OwnershipStatus, StatusAppearance> = {
  owned: { icon: 'check-circle', tone: 'primary', showsName: true },
  probablyOwned: { icon: 'check-circle', tone: 'primary', showsName: true },
  number: { icon: 'pound', tone: 'primary', showsName: true },
  genus: { icon: 'family-tree', tone: 'neutral', showsName: false },
  similar: { icon: 'approximately-equal-box', tone: 'warning', showsName: true },
  ownedBefore: { icon: 'history', tone: 'neutral', showsName: true },
  partialName: { icon: 'text-search', tone: 'neutral', showsName: false },
  detail: { icon: 'text-search', tone: 'neutral', showsName: false },
  notOwned: { icon: 'magnify-close', tone: 'neutral', showsName: false },
};

function CollectionNotice({ ownershipStatus, bestMatch }: OwnershipResult): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, showsName } = STATUS_APPEARANCES[ownershipStatus];
  return (
    <Notice
      icon={icon}
      tone={tone}
      titleVariant="title"
      title={t(`ownership.${ownershipStatus}.title`)}
      message={t(`ownership.${ownershipStatus}.message`)}
      detail={showsName && bestMatch && <PlantName plant={bestMatch} />}
    />
  );
}

interface OwnershipNoticeProps {
  ownershipResult: OwnershipResult;
  searchText: string;
}

/** Answers a search: whether the plant is owned, and whether it is wished for. */
export function OwnershipNotice({
  ownershipResult,
  searchText,
}: OwnershipNoticeProps): ReactElement {
  const { ownershipStatus } = ownershipResult;
  const wish = useWishSearch(searchText)?.namedWish;
  const wishNotice = wish && <WishNotice wish={wish} />;
  const isOwned = isOwnedStatus(ownershipStatus);
  return (
    <View style={styles.notices}>
      {!isOwned && wishNotice}
      {!(wish && ownershipStatus === 'notOwned') && <CollectionNotice {...ownershipResult} />}
      {isOwned && wishNotice}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: 8, marginTop: 8 } });
