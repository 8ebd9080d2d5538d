import { findCameraViolations } from './cameraRules';
import { exportBundle, inspectNativeConfig } from './inspectRelease';
import {
  type BundleReport,
  findBundleViolations,
  findNativeConfigViolations,
  PLATFORMS,
} from './releaseRules';

function printSize(label: string, byteSize: number): void {
  const kibibyteCount = Math.ceil(byteSize / 1024);
  console.log(`${kibibyteCount.toLocaleString('en').padStart(8)} KiB  ${label}`);
}

function printBundleSizes(bundle: BundleReport): void {
  const format = bundle.isBytecode ? 'Hermes bytecode' : 'JavaScript';
  const assetByteSize = bundle.assets.reduce((sum, asset) => sum + asset.byteSize, 0);
  console.log(bundle.platform);
  printSize(`bundle (${format}, ${bundle.sourcePaths.length} source files)`, bundle.byteSize);
  printSize(`assets (${bundle.assets.length} files)`, assetByteSize);
}

async function checkRelease(): Promise<void> {
  const report = await inspectNativeConfig();
  const violations = [...findNativeConfigViolations(report), ...findCameraViolations(report)];
  for (const platform of PLATFORMS) {
    const bundle = exportBundle(platform);
    printBundleSizes(bundle);
    violations.push(...findBundleViolations(bundle));
  }
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log('The native configuration, dependencies, bundled files and fonts are as expected.');
  console.log('Neither platform links ML Kit or declares the microphone.');
}

void checkRelease();
