import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CareLogDraft } from '../../utils/domain/care/careLogForm';
import type { Figure } from '../../utils/domain/insights/figures';
import type { Photo } from '../../utils/domain/photos/photo';
import type { PairRole } from '../../utils/domain/photos/photoPair';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import type { PlantFields, PlantStatus } from '../../utils/domain/plants/plant';
import type { PlantDraft } from '../../utils/domain/plants/plantForm';
import type { SeedBatchParentIds } from '../../utils/domain/seeds/seedBatch';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import type { PickedDocument } from '../../utils/services/DocumentPicker';
import type { DetailTab } from '../plants/detail/DetailTabs';

export type BulkEditKind = 'location' | 'status' | 'intervals';

export type PlantsStackParams = {
  PlantList: undefined;
  Insights: undefined;
};

export type CalendarStackParams = {
  Calendar: undefined;
  CalendarFilter: undefined;
};

export type SettingsStackParams = {
  Settings: undefined;
  Language: undefined;
  About: undefined;
};

export type TabParams = {
  PlantsTab: NavigatorScreenParams<PlantsStackParams> | undefined;
  CalendarTab: NavigatorScreenParams<CalendarStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Screens other than `Tabs` cover the tab bar and open from any tab. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlantDetail: { plantId: string; initialTab?: DetailTab };
  PlantLink: { originalPlantId: string };
  PlantForm: PlantDraft;
  /** Opened through `useOpenPlantPicker`. */
  PlantPicker: undefined;
  /** `status` is the initial choice of the `status` kind. */
  BulkEdit: { plantIds: string[]; kind: BulkEditKind; status?: PlantStatus };
  CareLogForm: CareLogDraft;
  PhotoViewer: { plantId: string; photoId: string };
  /** Without parameters, offers to choose the photos. */
  SortPhotos: { photos: SortingPhoto[] } | undefined;
  SortingPhoto: { photo: SortingPhoto };
  PhotoCaption: { photo: Photo };
  /** `photoIds` is the initial pair. */
  Compare: { plantId: string; photoIds?: string[] };
  /** `photoIds` is a pair, of which the photo in `initialRole` moves first. */
  AlignPhotos: { plantId: string; photoIds: string[]; initialRole: PairRole };
  /** `photoIds` is one photo or a pair. */
  SharePhotos: { plantId: string; photoIds: string[] };
  PhotoRoundScope: undefined;
  /** With one plant, the camera ends on its new photo instead of a summary. */
  PhotoRound: { plantIds: string[] };
  Labels: { plantIds: string[] };
  ShareList: { plantIds: string[] };
  GenusWatering: { plantIds: string[] };
  Locations: undefined;
  /** `null` shows the plants without a location. */
  Location: { location: string | null };
  RenameLocation: { location: string };
  Tags: undefined;
  Tag: { tag: string };
  RenameTag: { tag: string };
  EditTags: { plantIds: string[] };
  /** `plantIds` are the due plants that the round covers. */
  WateringRound: { plantIds: string[] };
  Wishlist: { searchText: string } | undefined;
  /** With `wish`, edits that wish; otherwise adds one. */
  WishForm: { wish?: WishlistItem; name?: string };
  Trip: undefined;
  /** A `year` of `null` is all time. */
  Figure: { figure: Figure; year: number | null };
  Genera: { year: number | null };
  /** With `parent`, lists only the batches of that plant. */
  Seeds: { parent: { id: string; fullName: string } } | undefined;
  SeedBatch: { seedBatchId: string };
  /** With `seedBatchId`, edits that batch. With `cross`, adds the harvest of those parents. */
  SeedBatchForm: { seedBatchId?: string; cross?: Partial<SeedBatchParentIds> };
  SeedBatchStep: { seedBatchId: string; step: 'sow' | 'count' };
  /** `source` names the plant or the batch from which `plantIds` come. */
  Offspring: { title: string; source: Pick<PlantFields, 'name' | 'variety'>; plantIds: string[] };
  Seasons: undefined;
  Currency: undefined;
  Export: undefined;
  ImportArchive: { document: PickedDocument };
  ImportSpreadsheet: { document: PickedDocument };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/** Pass to `navigate('Tabs', …, { pop: true })` or `popTo('Tabs', …)` to show the plant list. */
export const PLANT_LIST_PARAMS: RootStackParams['Tabs'] = {
  screen: 'PlantsTab',
  params: { screen: 'PlantList', pop: true },
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends RootStackParams {}
  }
}
