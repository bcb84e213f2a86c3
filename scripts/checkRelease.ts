import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/release';
/** Guards against growth. The target of 4.5 MB is not met; see docs/performance.md. */
const MAX_BUNDLE_BYTES = 4_800_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

interface ManifestElement {
  $: Record<string, string>;
}

function runExpoCommand(command: string): string {
  return execSync(`npx expo ${command}`, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: '' },
  });
}

function checkNativeConfiguration(): void {
  const { android, ios } = JSON.parse(runExpoCommand('config --type introspect --json'))._internal
    .modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions: ManifestElement[] = manifest['uses-permission'];

  function listPermissionNames(isRemoved: boolean): string[] {
    return permissions
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  assert.deepEqual(listPermissionNames(false), ['VIBRATE']);
  assert.deepEqual(listPermissionNames(true), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Doughbook');
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
  console.log('Native configuration: only VIBRATE is requested, and Auto Backup is off');
}

function checkBundle(platform: 'ios' | 'android'): void {
  const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sourcePaths.length} modules, ${(size / 1e6).toFixed(2)} MB`);

  assert.ok(
    sourcePaths.includes('/src/App.tsx'),
    'source paths must be relative to the project root',
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
  );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

checkNativeConfiguration();
runExpoCommand(
  `export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`,
);
checkBundle('ios');
checkBundle('android');
