import { readFileSync } from 'node:fs';
import { type CameraReport, findCameraViolations, SCANNER_PROPERTY } from './cameraRules';

const CAMERA_BUILD_SCRIPT = readFileSync('node_modules/expo-camera/android/build.gradle', 'utf8');
const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

const VALID_REPORT: CameraReport = {
  buildScripts: [{ packageName: 'expo-camera', text: CAMERA_BUILD_SCRIPT }],
  sourceBuiltPackageNames: ['expo-camera'],
  gradleProperties: { [SCANNER_PROPERTY]: 'false' },
  podfileProperties: { [SCANNER_PROPERTY]: 'false' },
  androidMetadata: [
    { name: METADATA_NAME, isBlocked: false },
    { name: METADATA_NAME, isBlocked: true },
  ],
};

it('accepts a camera that is built from source without its scanner', () => {
  expect(findCameraViolations(VALID_REPORT)).toEqual([]);
});

it.each([
  [
    { sourceBuiltPackageNames: [] },
    'buildFromSource lacks expo-camera, whose archive links ML Kit',
  ],
  [{ gradleProperties: {} }, `Gradle property ${SCANNER_PROPERTY} is not "false"`],
  [{ podfileProperties: {} }, `Podfile property ${SCANNER_PROPERTY} is not "false"`],
  [
    { androidMetadata: [{ name: METADATA_NAME, isBlocked: false }] },
    `Unexpected Android meta-data: ${METADATA_NAME}`,
  ],
  [
    { buildScripts: [{ packageName: 'scanner', text: "  s.dependency 'GoogleMLKit/Vision'" }] },
    "scanner depends on ML Kit: s.dependency 'GoogleMLKit/Vision'",
  ],
])('reports %j', (overrides, expectedViolation) => {
  expect(findCameraViolations({ ...VALID_REPORT, ...overrides })).toEqual([expectedViolation]);
});

it('reports a camera build script that no longer reads the scanner property', () => {
  const text = CAMERA_BUILD_SCRIPT.replace(SCANNER_PROPERTY, 'expo.camera.renamed');
  const report = { ...VALID_REPORT, buildScripts: [{ packageName: 'expo-camera', text }] };

  expect(findCameraViolations(report)).toContainEqual(
    expect.stringContaining('com.google.mlkit:barcode-scanning'),
  );
});
