import { cp, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import plist from '@expo/plist';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { APP_DIRECTORY, createTemporaryDirectory, MODULE_DIRECTORY, runExpoCommand } from './support';

let projectDirectory: string;

const readProjectFile = (path: string) => readFile(join(projectDirectory, path), 'utf8');
const listProjectFiles = (pattern: string) => glob(pattern, { cwd: projectDirectory });

async function resolveEngineModule(platform: string) {
  const output = await runExpoCommand([
    'expo-modules-autolinking',
    'resolve',
    `--platform=${platform}`,
    '--json',
  ]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'engine-host');
}

// Prebuild runs in a copy, so that it leaves a developer's own ios/ and android/ alone.
beforeAll(async () => {
  projectDirectory = await createTemporaryDirectory();
  for (const path of await glob(['{app,package}.json', 'assets/**', 'plugins/**'], { cwd: APP_DIRECTORY })) {
    await cp(join(APP_DIRECTORY, path), join(projectDirectory, path));
  }
  await symlink(join(APP_DIRECTORY, '../../node_modules'), join(projectDirectory, 'node_modules'));
  await runExpoCommand(['expo', 'prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('iOS', () => {
  const readPlist = async (name: string) => plist.parse(await readProjectFile(`ios/Twosharp/${name}`));

  it('links the engine module', async () => {
    expect(await resolveEngineModule('apple')).toMatchObject({
      pods: [{ podName: 'EngineHost', podspecDir: MODULE_DIRECTORY }],
      modules: [{ class: 'EngineHostModule' }],
    });
  });

  it('explains each permission, and asks for no other', async () => {
    const descriptions = Object.entries(await readPlist('Info.plist')).filter(([key]) =>
      /UsageDescription$/.test(key),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining('Twosharp'),
      // App Store Connect requires this one even of an app that only reads.
      NSHealthUpdateUsageDescription: expect.stringContaining('never'),
      NSMotionUsageDescription: expect.stringContaining('Twosharp'),
      // The development client adds this one, and a build phase removes it from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has the HealthKit entitlement without background delivery', async () => {
    const entitlements = Object.keys(await readPlist('Twosharp.entitlements'));
    expect(entitlements.filter((key) => key.includes('healthkit'))).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  it('uses the scene life cycle, without which the iOS 27 SDK asserts at launch', async () => {
    expect((await readPlist('Info.plist')).UIApplicationSceneManifest).toBeDefined();
  });

  it('allows Split View and every orientation', async () => {
    const info = await readPlist('Info.plist');
    expect(info.UIRequiresFullScreen).toBe(false);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('opens copies of source and project files', async () => {
    const info = await readPlist('Info.plist');
    const extensions = info.UTImportedTypeDeclarations.flatMap(
      (declaration) => declaration.UTTypeTagSpecification['public.filename-extension'],
    );
    expect(extensions).toEqual(expect.arrayContaining(['cs', 'csx', 'fs', 'fsx', 'csproj', 'fsproj']));
    expect(info.CFBundleDocumentTypes).not.toHaveLength(0);
    expect(info.LSSupportsOpeningDocumentsInPlace).not.toBe(true);
  });

  it('has an icon and a splash image', async () => {
    expect(await listProjectFiles('ios/*/Images.xcassets/AppIcon.appiconset/*.png')).not.toEqual([]);
    expect(await listProjectFiles('ios/*/Images.xcassets/SplashScreenLogo.imageset/*.png')).not.toEqual([]);
  });
});

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('links the engine module', async () => {
    expect(await resolveEngineModule('android')).toMatchObject({
      projects: [{ modules: [{ classifier: 'app.twosharp.enginehost.EngineHostModule' }] }],
    });
  });

  it('asks only for sensors, vibration and reading health data', async () => {
    const permissions = [
      ...(await readManifest()).matchAll(/<uses-permission android:name="([^"]+)"\/>/g),
    ].map(([, name]) => name.replace('android.permission.', ''));
    expect(permissions).toContain('health.READ_STEPS');
    // A development build loads its JavaScript over the network.
    const expectedPattern = /^(HIGH_SAMPLING_RATE_SENSORS|VIBRATE|INTERNET|health\.READ_\w+)$/;
    expect(permissions.filter((name) => !expectedPattern.test(name))).toEqual([]);
  });

  it('has no network permission in a release', async () => {
    const releaseManifest = await readProjectFile('android/app/src/release/AndroidManifest.xml');
    expect(releaseManifest).toMatch(/android\.permission\.INTERNET"\s+tools:node="remove"/);
  });

  it('keeps its activity through rotation and resizing', async () => {
    const manifest = await readManifest();
    expect(manifest).toMatch(/android:configChanges="[^"]*orientation\|screenSize\|screenLayout/);
    expect(manifest).toContain('android:screenOrientation="unspecified"');
    expect(manifest).not.toContain('android:resizeableActivity="false"');
  });

  it('receives shared files', async () => {
    expect(await readManifest()).toContain('android.intent.action.SEND"');
  });

  it('opens files from other apps', async () => {
    expect(await readManifest()).toMatch(
      /android\.intent\.action\.VIEW"(?:(?!<\/intent-filter>).)*android:mimeType/s,
    );
  });

  it('has an icon and a splash image', async () => {
    expect(await listProjectFiles('android/app/src/main/res/mipmap-*/ic_launcher_foreground.*')).not.toEqual(
      [],
    );
    expect(await listProjectFiles('android/app/src/main/res/drawable-*/splashscreen_logo.png')).not.toEqual(
      [],
    );
  });
});
