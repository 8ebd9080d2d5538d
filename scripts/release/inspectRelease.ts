import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { version as reanimatedVersion } from 'react-native-reanimated/package.json';

import { UNUSED_MAVEN_PERMISSIONS } from '../../config/mavenPermissions';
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
      android: { manifest: AndroidManifest };
      ios: { infoPlist: object; entitlements: object };
    };
  };
}

interface ExpoModule {
  packageName: string;
  /** Present on Android only. */
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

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

function listExpoModules(platform: Platform): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', platform).modules;
}

/** Gradle merges these manifests into the app's, but introspection does not read them. */
function readLibraryManifests(expoModules: ExpoModule[]): Promise<AndroidManifest[]> {
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
  const projects = [
    ...expoModules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return Promise.all(
    projects
      .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

export async function inspectNativeConfig(): Promise<NativeConfigReport> {
  const config = introspectProductionConfig(SAMPLE_PRIVACY_POLICY_URL);
  const { android, ios } = config._internal.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
  const androidModules = listExpoModules('android');
  const manifests = [android.manifest, ...(await readLibraryManifests(androidModules))];
  const manifestPermissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isBlocked: attributes['tools:node'] === 'remove',
    }));
  const mavenPermissions = MAVEN_PERMISSIONS.map((name) => ({ name, isBlocked: false }));
  return {
    androidPermissions: [...manifestPermissions, ...mavenPermissions],
    isAndroidBackupAllowed: application.$['android:allowBackup'] !== 'false',
    androidLaunchMode: mainActivity.$['android:launchMode'],
    androidConfigChanges: mainActivity.$['android:configChanges']?.split('|') ?? [],
    infoPlistKeys: Object.keys(ios.infoPlist),
    entitlementKeys: Object.keys(ios.entitlements),
    linkedModuleNames: {
      android: androidModules.map((expoModule) => expoModule.packageName),
      ios: listExpoModules('ios').map((expoModule) => expoModule.packageName),
    },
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
