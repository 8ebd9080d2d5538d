import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { version as reanimatedVersion } from 'react-native-reanimated/package.json';

import { UNUSED_MAVEN_PERMISSIONS } from '../../config/mavenPermissions';
import type { CameraReport } from './cameraRules';
import type { ManifestEntry } from './manifestEntries';
import {
  type BundleReport,
  type NativeConfigReport,
  type Platform,
  SAMPLE_PRIVACY_POLICY_URL,
} from './releaseRules';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface Introspection {
  extra?: { privacyPolicyUrl?: string };
  _internal: {
    modResults: {
      android: {
        manifest: AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
      ios: { infoPlist: object; entitlements: object; podfileProperties: Record<string, string> };
    };
  };
}

interface ExpoResolution {
  configuration?: { buildFromSource: string[] };
  modules: {
    packageName: string;
    /** Present on Android only. */
    projects?: { sourceDir: string }[];
    /** Present on iOS only. */
    pods?: { podspecDir: string }[];
  }[];
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string }; ios: { podspecPath: string } } }
  >;
}

interface NativeLibrary {
  packageName: string;
  /** Holds the build.gradle or the podspec. */
  directory: string;
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_SCRIPT_PATTERN = /.\.(gradle|gradle\.kts|podspec)$/;

/** Firebase Messaging declares the last two. */
const MAVEN_PERMISSIONS = [
  ...UNUSED_MAVEN_PERMISSIONS,
  'android.permission.INTERNET',
  'android.permission.WAKE_LOCK',
];

function runCommand(executable: string, commandArguments: string[], variables = {}): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The `expo` npm script runs the CLI offline. */
function runExpo(commandArguments: string[], variables = {}): string {
  return runCommand('npm', ['run', '--silent', 'expo', '--', ...commandArguments], variables);
}

function introspectProductionConfig(privacyPolicyUrl: string): Introspection {
  const variables = { EAS_BUILD_PROFILE: 'production', PRIVACY_POLICY_URL: privacyPolicyUrl };
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], variables));
}

function isPrivacyPolicyUrlRequired(): boolean {
  try {
    introspectProductionConfig('');
    return false;
  } catch (error) {
    return String(error).includes('PRIVACY_POLICY_URL');
  }
}

function runAutolinking<Result>(command: string, platform: Platform): Result {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', ['--offline', ...commandArguments]));
}

function readJsonFile<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function listNativeLibraries(platform: Platform, { modules }: ExpoResolution): NativeLibrary[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  return [
    ...modules.flatMap(({ packageName, projects = [], pods = [] }) => [
      ...projects.map(({ sourceDir }) => ({ packageName, directory: sourceDir })),
      ...pods.map(({ podspecDir }) => ({ packageName, directory: podspecDir })),
    ]),
    ...Object.entries(dependencies).map(([packageName, { platforms }]) => ({
      packageName,
      directory:
        platform === 'ios' ? path.dirname(platforms.ios.podspecPath) : platforms.android.sourceDir,
    })),
  ];
}

/** Gradle merges these manifests into the app's, but introspection does not read them. */
function readLibraryManifests(libraries: NativeLibrary[]): Promise<AndroidManifest[]> {
  return Promise.all(
    libraries
      .map(({ directory }) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

function readBuildScripts({ packageName, directory }: NativeLibrary): CameraReport['buildScripts'] {
  return readdirSync(directory)
    .filter((fileName) => BUILD_SCRIPT_PATTERN.test(fileName))
    .map((fileName) => ({
      packageName,
      text: readFileSync(path.join(directory, fileName), 'utf8'),
    }));
}

function toManifestEntry(element: {
  $: { 'android:name': string; 'tools:node'?: string };
}): ManifestEntry {
  return { name: element.$['android:name'], isBlocked: element.$['tools:node'] === 'remove' };
}

export async function inspectNativeConfig(): Promise<NativeConfigReport & CameraReport> {
  const config = introspectProductionConfig(SAMPLE_PRIVACY_POLICY_URL);
  const { android, ios } = config._internal.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
  const androidResolution = runAutolinking<ExpoResolution>('resolve', 'android');
  const androidLibraries = listNativeLibraries('android', androidResolution);
  const iosLibraries = listNativeLibraries('ios', runAutolinking('resolve', 'ios'));
  const manifests = [android.manifest, ...(await readLibraryManifests(androidLibraries))];
  const manifestPermissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(toManifestEntry);
  const mavenPermissions = MAVEN_PERMISSIONS.map((name) => ({ name, isBlocked: false }));
  return {
    androidPermissions: [...manifestPermissions, ...mavenPermissions],
    isAndroidBackupAllowed: application.$['android:allowBackup'] !== 'false',
    androidLaunchMode: mainActivity.$['android:launchMode'],
    androidConfigChanges: mainActivity.$['android:configChanges']?.split('|') ?? [],
    infoPlistKeys: Object.keys(ios.infoPlist),
    entitlementKeys: Object.keys(ios.entitlements),
    linkedModuleNames: {
      android: androidLibraries.map(({ packageName }) => packageName),
      ios: iosLibraries.map(({ packageName }) => packageName),
    },
    buildScripts: [...androidLibraries, ...iosLibraries].flatMap(readBuildScripts),
    sourceBuiltPackageNames: androidResolution.configuration?.buildFromSource ?? [],
    gradleProperties: Object.fromEntries(
      android.gradleProperties.flatMap((item) =>
        item.type === 'property' ? [[item.key, item.value]] : [],
      ),
    ),
    podfileProperties: ios.podfileProperties,
    androidMetadata: manifests
      .flatMap(({ manifest }) => manifest.application?.[0]?.['meta-data'] ?? [])
      .map(toManifestEntry),
    reanimatedVersion,
    privacyPolicyUrl: config.extra?.privacyPolicyUrl,
    isPrivacyPolicyUrlRequired: isPrivacyPolicyUrlRequired(),
  };
}

/** Exports the production bundle to artifacts/release/`platform`. */
export function exportBundle(platform: Platform): BundleReport {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'artifacts/release', platform);
  // The Linux binary of the Hermes compiler is x86-64 only.
  const isBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const flags = ['--source-maps', '--dump-assetmap', ...(isBytecode ? [] : ['--no-bytecode'])];
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory, ...flags]);

  const { fileMetadata } = readJsonFile<ExportMetadata>(outputDirectory, 'metadata.json');
  const { bundle } = fileMetadata[platform];
  const assetMap = readJsonFile<Record<string, { files: string[] }>>(
    outputDirectory,
    'assetmap.json',
  );
  return {
    platform,
    isBytecode,
    byteSize: statSync(path.join(outputDirectory, bundle)).size,
    sourcePaths: readJsonFile<{ sources: string[] }>(outputDirectory, `${bundle}.map`).sources,
    assets: Object.values(assetMap)
      .flatMap((asset) => asset.files)
      .map((filePath) => ({
        fileName: path.basename(filePath),
        byteSize: statSync(filePath).size,
      })),
  };
}
