import { fakeDocumentPickerModule } from '../fakes/nativeModules/fakeDocumentPickerModule';
import { fakeFileSystemModule } from '../fakes/nativeModules/fakeFileSystemModule';
import { fakePrintModule } from '../fakes/nativeModules/fakePrintModule';
import { fakeSharingModule } from '../fakes/nativeModules/fakeSharingModule';

const FAKE_MODULES = {
  ExpoDocumentPicker: fakeDocumentPickerModule,
  ExpoPrint: fakePrintModule,
  ExpoSharing: fakeSharingModule,
  FileSystem: fakeFileSystemModule,
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;

expoModulesCore.requireNativeModule = (moduleName) =>
  FAKE_MODULES[moduleName] ?? requirePresetModule(moduleName);
