import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * When one of these changes recreates the activity, every picker fails until the process restarts.
 * Delete once https://github.com/expo/expo/issues/50386 is fixed.
 */
const ADDED_CONFIG_CHANGES = ['fontScale', 'density', 'fontWeightAdjustment'];

/** Overrides the launch mode and `configChanges` of Expo's template. */
export function withAndroidMainActivity(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const templateChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...templateChanges, ...ADDED_CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    // With `singleTask`, returning from a bank's app through the launcher cancels the purchase.
    attributes['android:launchMode'] = 'singleTop';
    return modConfig;
  });
}
