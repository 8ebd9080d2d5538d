import { type ManifestEntry, mergeManifestEntries } from './manifestEntries';

/** What decides whether a build links ML Kit, which sends usage metrics to Google. */
export interface CameraReport {
  /** The build.gradle and podspec files of every autolinked library. */
  buildScripts: { packageName: string; text: string }[];
  /** The Android libraries that Gradle compiles instead of using their prebuilt archive. */
  sourceBuiltPackageNames: string[];
  gradleProperties: Record<string, string>;
  podfileProperties: Record<string, string>;
  /** The `meta-data` entries of the app and of every autolinked library. */
  androidMetadata: ManifestEntry[];
}

export const SCANNER_PROPERTY = 'expo.camera.barcode-scanner-enabled';

const CAMERA_PACKAGE_NAME = 'expo-camera';
const ML_KIT_PATTERN = /mlkit|play-services-code-scanner/i;
/** expo-camera's build.gradle sets it to `compileOnly` when `SCANNER_PROPERTY` is "false". */
const OPTIONAL_CONFIGURATION = 'barcodeDependencyConfiguration';

/** Returns the lines that depend on ML Kit whatever the value of `SCANNER_PROPERTY`. */
function listUnconditionalDependencies(buildScript: string): string[] {
  const readsProperty = buildScript.includes(SCANNER_PROPERTY);
  return buildScript
    .split('\n')
    .filter((line) => ML_KIT_PATTERN.test(line))
    .filter((line) => !(readsProperty && line.includes(OPTIONAL_CONFIGURATION)));
}

export function findCameraViolations(report: CameraReport): string[] {
  const violations = [
    ...report.buildScripts.flatMap(({ packageName, text }) =>
      listUnconditionalDependencies(text).map(
        (line) => `${packageName} depends on ML Kit: ${line.trim()}`,
      ),
    ),
    ...mergeManifestEntries(report.androidMetadata)
      .filter((name) => ML_KIT_PATTERN.test(name))
      .map((name) => `Unexpected Android meta-data: ${name}`),
  ];
  if (!report.sourceBuiltPackageNames.includes(CAMERA_PACKAGE_NAME)) {
    violations.push(`buildFromSource lacks ${CAMERA_PACKAGE_NAME}, whose archive links ML Kit`);
  }
  if (report.gradleProperties[SCANNER_PROPERTY] !== 'false') {
    violations.push(`Gradle property ${SCANNER_PROPERTY} is not "false"`);
  }
  if (report.podfileProperties[SCANNER_PROPERTY] !== 'false') {
    violations.push(`Podfile property ${SCANNER_PROPERTY} is not "false"`);
  }
  return violations;
}
