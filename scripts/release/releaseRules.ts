export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface NativeConfigReport {
  /** The entries of the app's manifest and of every autolinked library's manifest. */
  androidPermissions: { name: string; isBlocked: boolean }[];
  isAndroidBackupAllowed: boolean;
  infoPlistKeys: string[];
  entitlementKeys: string[];
  linkedModuleNames: Record<Platform, string[]>;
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
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

export const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const EXPECTED_FONTS = [
  'Figtree_400Regular.ttf',
  'Figtree_600SemiBold.ttf',
  'MaterialCommunityIcons.ttf',
  'Newsreader_500Medium.ttf',
  'Newsreader_500Medium_Italic.ttf',
];

const BILLING_MODULE_NAME = 'store-billing';
const BILLING_SOURCE_PATH = `/modules/${BILLING_MODULE_NAME}/index.ts`;
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const FONT_FILE_PATTERN = /\.(ttf|otf|ttc|woff2?)$/i;

function describeDifferences(subject: string, actual: string[], expected: string[]): string[] {
  const unexpectedValues = [...new Set(actual)].filter((value) => !expected.includes(value));
  const missingValues = expected.filter((value) => !actual.includes(value));
  return [
    ...unexpectedValues.map((value) => `Unexpected ${subject}: ${value}`),
    ...missingValues.map((value) => `Missing ${subject}: ${value}`),
  ];
}

function mergeAndroidPermissions(entries: NativeConfigReport['androidPermissions']): string[] {
  const blockedNames = entries.filter((entry) => entry.isBlocked).map((entry) => entry.name);
  return entries.map((entry) => entry.name).filter((name) => !blockedNames.includes(name));
}

export function findNativeConfigViolations(report: NativeConfigReport): string[] {
  const androidPermissions = mergeAndroidPermissions(report.androidPermissions);
  const iosPermissions = report.infoPlistKeys.filter((key) => key.endsWith('UsageDescription'));
  const violations = [
    ...describeDifferences('Android permission', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...describeDifferences('iOS permission', iosPermissions, EXPECTED_IOS_PERMISSIONS),
    ...describeDifferences('iOS entitlement', report.entitlementKeys, []),
  ];
  if (report.isAndroidBackupAllowed) {
    violations.push('android:allowBackup is not "false"');
  }
  for (const platform of PLATFORMS) {
    if (!report.linkedModuleNames[platform].includes(BILLING_MODULE_NAME)) {
      violations.push(`Module ${BILLING_MODULE_NAME} is not linked on ${platform}`);
    }
  }
  return violations;
}

export function findBundleViolations({ platform, sourcePaths, assets }: BundleReport): string[] {
  const fonts = assets
    .map((asset) => asset.fileName)
    .filter((name) => FONT_FILE_PATTERN.test(name));
  const developmentPaths = sourcePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  const violations = [
    ...describeDifferences(`font in the ${platform} export`, fonts, EXPECTED_FONTS),
    ...describeDifferences(`file in the ${platform} bundle`, developmentPaths, []),
  ];
  // Also detects a change of path format, which would stop DEVELOPMENT_PATH_PATTERN from matching.
  if (!sourcePaths.includes(BILLING_SOURCE_PATH)) {
    violations.push(`Missing file in the ${platform} bundle: ${BILLING_SOURCE_PATH}`);
  }
  return violations;
}
