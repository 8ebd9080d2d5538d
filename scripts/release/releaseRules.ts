import { type ManifestEntry, mergeManifestEntries } from './manifestEntries';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface NativeConfigReport {
  /** The entries of the app, of every autolinked library and of the known Maven dependencies. */
  androidPermissions: ManifestEntry[];
  isAndroidBackupAllowed: boolean;
  androidLaunchMode: string | undefined;
  androidConfigChanges: string[];
  infoPlistKeys: string[];
  entitlementKeys: string[];
  linkedModuleNames: Record<Platform, string[]>;
  reanimatedVersion: string;
  /** The URL that the app receives when `PRIVACY_POLICY_URL` is `SAMPLE_PRIVACY_POLICY_URL`. */
  privacyPolicyUrl: string | undefined;
  isPrivacyPolicyUrlRequired: boolean;
}

export interface BundleReport {
  platform: Platform;
  isBytecode: boolean;
  byteSize: number;
  /** As in the source map: relative to the project, with a leading slash. */
  sourcePaths: string[];
  assets: { fileName: string; byteSize: number }[];
}

/** docs/release.md gives the purpose of each permission. */
export const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

export const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const EXPECTED_FONTS = [
  'Figtree_400Regular.ttf',
  'Figtree_600SemiBold.ttf',
  'MaterialCommunityIcons.ttf',
  'Newsreader_500Medium.ttf',
  'Newsreader_500Medium_Italic.ttf',
];

export const REQUIRED_CONFIG_CHANGES = ['density', 'fontScale', 'fontWeightAdjustment', 'uiMode'];

export const SAMPLE_PRIVACY_POLICY_URL = 'https://example.com/privacy-policy';

/** With an earlier version, a sheet on Android is invisible after the camera or the Play dialog. */
const MIN_REANIMATED_VERSION = '4.5.5';
const SCENE_MANIFEST_KEY = 'UIApplicationSceneManifest';
const BILLING_MODULE_NAME = 'store-billing';
const BILLING_SOURCE_PATH = `/modules/${BILLING_MODULE_NAME}/index.ts`;
const DEVELOPMENT_DIRECTORY_PATTERN = /^\/(dev|test|scripts)\//;
const TEST_FILE_PATTERN = /^\/src\/.*\.test\.tsx?$/;
const FONT_FILE_PATTERN = /\.(ttf|otf|ttc|woff2?)$/i;

function describeDifferences(subject: string, actual: string[], expected: string[]): string[] {
  const unexpectedValues = [...new Set(actual)].filter((value) => !expected.includes(value));
  const missingValues = expected.filter((value) => !actual.includes(value));
  return [
    ...unexpectedValues.map((value) => `Unexpected ${subject}: ${value}`),
    ...missingValues.map((value) => `Missing ${subject}: ${value}`),
  ];
}

function findAndroidViolations(report: NativeConfigReport): string[] {
  const permissions = mergeManifestEntries(report.androidPermissions);
  const missingConfigChanges = REQUIRED_CONFIG_CHANGES.filter(
    (value) => !report.androidConfigChanges.includes(value),
  );
  const violations = [
    ...describeDifferences('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS),
    ...missingConfigChanges.map((value) => `Missing android:configChanges value: ${value}`),
  ];
  if (report.isAndroidBackupAllowed) {
    violations.push('android:allowBackup is not "false"');
  }
  if (report.androidLaunchMode !== 'singleTop') {
    violations.push(`android:launchMode is "${report.androidLaunchMode}", expected "singleTop"`);
  }
  return violations;
}

function findIosViolations({ infoPlistKeys, entitlementKeys }: NativeConfigReport): string[] {
  const permissions = infoPlistKeys.filter((key) => key.endsWith('UsageDescription'));
  const violations = [
    ...describeDifferences('iOS permission', permissions, EXPECTED_IOS_PERMISSIONS),
    ...describeDifferences('iOS entitlement', entitlementKeys, []),
  ];
  if (!infoPlistKeys.includes(SCENE_MANIFEST_KEY)) {
    violations.push(`Missing Info.plist key: ${SCENE_MANIFEST_KEY}`);
  }
  return violations;
}

function findDependencyViolations(report: NativeConfigReport): string[] {
  const { linkedModuleNames, reanimatedVersion } = report;
  const violations = PLATFORMS.filter(
    (platform) => !linkedModuleNames[platform].includes(BILLING_MODULE_NAME),
  ).map((platform) => `Module ${BILLING_MODULE_NAME} is not linked on ${platform}`);
  const versionCollator = new Intl.Collator('en', { numeric: true });
  if (versionCollator.compare(reanimatedVersion, MIN_REANIMATED_VERSION) < 0) {
    violations.push(
      `Reanimated is ${reanimatedVersion}, expected ${MIN_REANIMATED_VERSION} or later`,
    );
  }
  return violations;
}

function findPrivacyPolicyViolations(report: NativeConfigReport): string[] {
  const violations = [];
  if (report.privacyPolicyUrl !== SAMPLE_PRIVACY_POLICY_URL) {
    violations.push('extra.privacyPolicyUrl does not equal PRIVACY_POLICY_URL');
  }
  if (!report.isPrivacyPolicyUrlRequired) {
    violations.push('A production build does not require PRIVACY_POLICY_URL');
  }
  return violations;
}

export function findNativeConfigViolations(report: NativeConfigReport): string[] {
  return [
    ...findAndroidViolations(report),
    ...findIosViolations(report),
    ...findDependencyViolations(report),
    ...findPrivacyPolicyViolations(report),
  ];
}

export function findBundleViolations({ platform, sourcePaths, assets }: BundleReport): string[] {
  const fonts = assets
    .map((asset) => asset.fileName)
    .filter((name) => FONT_FILE_PATTERN.test(name));
  const developmentPaths = sourcePaths.filter(
    (path) => DEVELOPMENT_DIRECTORY_PATTERN.test(path) || TEST_FILE_PATTERN.test(path),
  );
  const violations = [
    ...describeDifferences(`font in the ${platform} export`, fonts, EXPECTED_FONTS),
    ...describeDifferences(`file in the ${platform} bundle`, developmentPaths, []),
  ];
  // Also detects a change of path format, which would stop the patterns above from matching.
  if (!sourcePaths.includes(BILLING_SOURCE_PATH)) {
    violations.push(`Missing file in the ${platform} bundle: ${BILLING_SOURCE_PATH}`);
  }
  return violations;
}
