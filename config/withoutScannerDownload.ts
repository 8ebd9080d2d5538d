import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * expo-camera declares this entry even with its scanner disabled. It makes Google Play download
 * ML Kit's scanner when the app is installed.
 */
const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

export function withoutScannerDownload(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const removal = { 'android:name': METADATA_NAME, 'tools:node': 'remove' };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, METADATA_NAME);
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: removal }];
    return modConfig;
  });
}
