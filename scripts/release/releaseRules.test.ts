import {
  type BundleReport,
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_FONTS,
  EXPECTED_IOS_PERMISSIONS,
  findBundleViolations,
  findNativeConfigViolations,
  type NativeConfigReport,
  PLATFORMS,
  REQUIRED_CONFIG_CHANGES,
  SAMPLE_PRIVACY_POLICY_URL,
} from './releaseRules';

function createConfigReport(): NativeConfigReport {
  return {
    androidPermissions: EXPECTED_ANDROID_PERMISSIONS.map((name) => ({ name, isBlocked: false })),
    isAndroidBackupAllowed: false,
    androidLaunchMode: 'singleTop',
    androidConfigChanges: ['keyboard', ...REQUIRED_CONFIG_CHANGES],
    infoPlistKeys: ['UIApplicationSceneManifest', ...EXPECTED_IOS_PERMISSIONS],
    entitlementKeys: [],
    linkedModuleNames: { ios: ['store-billing'], android: ['store-billing'] },
    reanimatedVersion: '4.10.0',
    privacyPolicyUrl: SAMPLE_PRIVACY_POLICY_URL,
    isPrivacyPolicyUrlRequired: true,
  };
}

function createBundleReport(): BundleReport {
  return {
    platform: 'ios',
    isBytecode: true,
    byteSize: 1,
    sourcePaths: ['/index.ts', '/modules/store-billing/index.ts'],
    assets: EXPECTED_FONTS.map((fileName) => ({ fileName, byteSize: 1 })),
  };
}

describe('findNativeConfigViolations', () => {
  it('reports an unexpected Android permission', () => {
    const report = createConfigReport();
    report.androidPermissions.push({ name: 'android.permission.INTERNET', isBlocked: false });

    expect(findNativeConfigViolations(report)).toEqual([
      'Unexpected Android permission: android.permission.INTERNET',
    ]);
  });

  it('accepts a library permission that the app blocks', () => {
    const report = createConfigReport();
    report.androidPermissions.push(
      { name: 'android.permission.INTERNET', isBlocked: true },
      { name: 'android.permission.INTERNET', isBlocked: false },
    );

    expect(findNativeConfigViolations(report)).toEqual([]);
  });

  it('reports a required Android permission that is blocked', () => {
    const report = createConfigReport();
    report.androidPermissions.push({ name: 'android.permission.CAMERA', isBlocked: true });

    expect(findNativeConfigViolations(report)).toEqual([
      'Missing Android permission: android.permission.CAMERA',
    ]);
  });

  it('reports an unexpected iOS permission', () => {
    const report = createConfigReport();
    report.infoPlistKeys.push('NSMicrophoneUsageDescription');

    expect(findNativeConfigViolations(report)).toEqual([
      'Unexpected iOS permission: NSMicrophoneUsageDescription',
    ]);
  });

  it.each([
    [{ entitlementKeys: ['aps-environment'] }, 'Unexpected iOS entitlement: aps-environment'],
    [
      { infoPlistKeys: EXPECTED_IOS_PERMISSIONS },
      'Missing Info.plist key: UIApplicationSceneManifest',
    ],
    [{ isAndroidBackupAllowed: true }, 'android:allowBackup is not "false"'],
    [
      { androidLaunchMode: 'singleTask' },
      'android:launchMode is "singleTask", expected "singleTop"',
    ],
    [
      { androidConfigChanges: REQUIRED_CONFIG_CHANGES.slice(1) },
      'Missing android:configChanges value: density',
    ],
    [{ reanimatedVersion: '4.5.2' }, 'Reanimated is 4.5.2, expected 4.5.5 or later'],
    [{ privacyPolicyUrl: undefined }, 'extra.privacyPolicyUrl does not equal PRIVACY_POLICY_URL'],
    [
      { isPrivacyPolicyUrlRequired: false },
      'A production build does not require PRIVACY_POLICY_URL',
    ],
  ])('reports %p', (overrides, expectedViolation) => {
    const report = { ...createConfigReport(), ...overrides };

    expect(findNativeConfigViolations(report)).toEqual([expectedViolation]);
  });

  it.each(PLATFORMS)('reports an unlinked billing module on %s', (platform) => {
    const report = createConfigReport();
    report.linkedModuleNames[platform] = ['expo-image'];

    expect(findNativeConfigViolations(report)).toEqual([
      `Module store-billing is not linked on ${platform}`,
    ]);
  });
});

describe('findBundleViolations', () => {
  it.each(['/dev/FakeBilling.ts', '/test/FakeClock.ts', '/src/utils/domain/price.test.ts'])(
    'reports %s',
    (sourcePath) => {
      const report = createBundleReport();
      report.sourcePaths.push(sourcePath);

      expect(findBundleViolations(report)).toEqual([
        `Unexpected file in the ios bundle: ${sourcePath}`,
      ]);
    },
  );

  it('accepts a directory named dev inside a package', () => {
    const report = createBundleReport();
    report.sourcePaths.push('/node_modules/library/dev/index.js');

    expect(findBundleViolations(report)).toEqual([]);
  });

  it('reports a bundle without the billing module', () => {
    const report = { ...createBundleReport(), sourcePaths: ['/index.ts'] };

    expect(findBundleViolations(report)).toEqual([
      'Missing file in the ios bundle: /modules/store-billing/index.ts',
    ]);
  });

  it('reports an unexpected font', () => {
    const report = createBundleReport();
    report.assets.push({ fileName: 'Ionicons.ttf', byteSize: 1 });

    expect(findBundleViolations(report)).toEqual([
      'Unexpected font in the ios export: Ionicons.ttf',
    ]);
  });
});
