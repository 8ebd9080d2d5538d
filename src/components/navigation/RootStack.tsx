import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GenusWateringScreen } from '../care/genusWatering/GenusWateringScreen';
import { CareLogFormScreen } from '../care/logForm/CareLogFormScreen';
import { ExportScreen } from '../importExport/archive/ExportScreen';
import { ImportArchiveScreen } from '../importExport/archive/ImportArchiveScreen';
import { ImportSpreadsheetScreen } from '../importExport/spreadsheet/ImportSpreadsheetScreen';
import { FigureScreen } from '../insights/FigureScreen';
import { GeneraScreen } from '../insights/GeneraScreen';
import { LabelsScreen } from '../labels/LabelsScreen';
import { PlantLinkScreen } from '../labels/PlantLinkScreen';
import { LocationScreen } from '../locations/LocationScreen';
import { LocationsScreen } from '../locations/LocationsScreen';
import { RenameLocationScreen } from '../locations/RenameLocationScreen';
import { WateringRoundScreen } from '../locations/round/WateringRoundScreen';
import { OffspringScreen } from '../offspring/OffspringScreen';
import { AlignPhotosScreen } from '../photos/compare/AlignPhotosScreen';
import { CompareScreen } from '../photos/compare/CompareScreen';
import { PhotoRoundScreen } from '../photos/photoRound/PhotoRoundScreen';
import { RoundScopeScreen } from '../photos/photoRound/RoundScopeScreen';
import { SharePhotosScreen } from '../photos/share/SharePhotosScreen';
import { PhotoCaptionScreen } from '../photos/viewer/PhotoCaptionScreen';
import { PhotoViewerScreen } from '../photos/viewer/PhotoViewerScreen';
import { SortingPhotoScreen } from '../photoSorting/SortingPhotoScreen';
import { SortPhotosScreen } from '../photoSorting/SortPhotosScreen';
import { PlantDetailScreen } from '../plants/detail/PlantDetailScreen';
import { BulkEditScreen } from '../plants/form/BulkEditScreen';
import { PlantFormScreen } from '../plants/form/PlantFormScreen';
import { SeedBatchScreen } from '../seeds/batch/SeedBatchScreen';
import { SeedBatchFormScreen } from '../seeds/form/SeedBatchFormScreen';
import { SeedBatchStepScreen } from '../seeds/form/SeedBatchStepScreen';
import { SeedsScreen } from '../seeds/list/SeedsScreen';
import { CurrencyScreen } from '../settings/CurrencyScreen';
import { SeasonsScreen } from '../settings/SeasonsScreen';
import { PlantPickerScreen } from '../shared/plantPicker/PlantPickerScreen';
import { ShareListScreen } from '../shareList/ShareListScreen';
import { EditTagsScreen } from '../tags/EditTagsScreen';
import { RenameTagScreen } from '../tags/RenameTagScreen';
import { TagScreen } from '../tags/TagScreen';
import { TagsScreen } from '../tags/TagsScreen';
import { TripScreen } from '../trip/TripScreen';
import { WishFormScreen } from '../wishlist/WishFormScreen';
import { WishlistScreen } from '../wishlist/WishlistScreen';
import type { RootStackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

// No screen uses the `modal` presentation: on iOS it would cover the sheets and toasts.
export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
      <Stack.Screen name="PlantLink" component={PlantLinkScreen} />
      <Stack.Screen name="PlantPicker" component={PlantPickerScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Tag" component={TagScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="ShareList" component={ShareListScreen} />
      <Stack.Screen name="Wishlist" component={WishlistScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="Figure" component={FigureScreen} />
      <Stack.Screen name="Genera" component={GeneraScreen} />
      <Stack.Screen name="Seeds" component={SeedsScreen} />
      <Stack.Screen name="SeedBatch" component={SeedBatchScreen} />
      <Stack.Screen name="Offspring" component={OffspringScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ImportArchive" component={ImportArchiveScreen} />
      <Stack.Screen name="ImportSpreadsheet" component={ImportSpreadsheetScreen} />
      <Stack.Screen name="GenusWatering" component={GenusWateringScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
        <Stack.Screen name="PlantForm" component={PlantFormScreen} />
        <Stack.Screen name="WishForm" component={WishFormScreen} />
        <Stack.Screen name="BulkEdit" component={BulkEditScreen} />
        <Stack.Screen name="CareLogForm" component={CareLogFormScreen} />
        <Stack.Screen name="SeedBatchForm" component={SeedBatchFormScreen} />
        <Stack.Screen name="SeedBatchStep" component={SeedBatchStepScreen} />
        <Stack.Screen name="RenameLocation" component={RenameLocationScreen} />
        <Stack.Screen name="RenameTag" component={RenameTagScreen} />
        <Stack.Screen name="EditTags" component={EditTagsScreen} />
        <Stack.Screen name="PhotoCaption" component={PhotoCaptionScreen} />
        <Stack.Screen name="SharePhotos" component={SharePhotosScreen} />
        <Stack.Screen name="WateringRound" component={WateringRoundScreen} />
        <Stack.Screen name="SortPhotos" component={SortPhotosScreen} />
        <Stack.Screen name="PhotoRoundScope" component={RoundScopeScreen} />
        {/* A swipe back could unmount the camera during a capture. */}
        <Stack.Screen
          name="PhotoRound"
          component={PhotoRoundScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Seasons" component={SeasonsScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
      </Stack.Group>
      {/* Horizontal drags on these screens belong to the photo, not to swipe back. */}
      <Stack.Group
        screenOptions={{ animation: 'fade', animationDuration: 200, gestureEnabled: false }}
      >
        <Stack.Screen name="SortingPhoto" component={SortingPhotoScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="AlignPhotos" component={AlignPhotosScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
