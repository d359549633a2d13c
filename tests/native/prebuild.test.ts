import { existsSync } from 'node:fs';
import { cp, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import plist from '@expo/plist';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  APP_DIRECTORY,
  createTemporaryDirectory,
  LAUNCH_INTENTS_DIRECTORY,
  MODULE_DIRECTORY,
  runExpoCommand,
} from './support';

let projectDirectory: string;

const readProjectFile = (path: string) => readFile(join(projectDirectory, path), 'utf8');
const listProjectFiles = (pattern: string) => glob(pattern, { cwd: projectDirectory });

async function resolveModule(name: string, platform: string) {
  const output = await runExpoCommand([
    'expo-modules-autolinking',
    'resolve',
    `--platform=${platform}`,
    '--json',
  ]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === name);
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
    expect(await resolveModule('engine-host', 'apple')).toMatchObject({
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
    expect(await resolveModule('engine-host', 'android')).toMatchObject({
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

  it('keeps its activity when a keyboard is connected', async () => {
    const changes = /android:configChanges="([^"]+)"/.exec(await readManifest())[1].split('|');
    expect(changes).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
  });

  it('is not mirrored under a right-to-left system language', async () => {
    expect(await readManifest()).toContain('android:supportsRtl="false"');
  });

  describe('Health Connect’s privacy policy link', () => {
    async function readRedirectSource() {
      const [path] = await glob('**/PrivacyIntent.kt', { cwd: LAUNCH_INTENTS_DIRECTORY, absolute: true });
      return readFile(path, 'utf8');
    }

    it.each([
      [
        'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
        /<activity android:name="\.MainActivity".*?<\/activity>/s,
      ],
      [
        'android.intent.action.VIEW_PERMISSION_USAGE',
        /<activity-alias [^>]*targetActivity="\.MainActivity"[^>]*START_VIEW_PERMISSION_USAGE.*?HEALTH_PERMISSIONS/s,
      ],
    ])('sends %s to the main activity, which redirects it', async (action, elementPattern) => {
      expect(elementPattern.exec(await readManifest())?.[0]).toContain(`<action android:name="${action}"/>`);
      expect(await readRedirectSource()).toContain(`"${action}"`);
    });

    it('is redirected to a route of the app’s own scheme', async () => {
      const [, scheme, route] = /PRIVACY_URL = "(\w+):\/\/(\w+)"/.exec(await readRedirectSource());
      expect(await readManifest()).toContain(`<data android:scheme="${scheme}"/>`);
      expect(existsSync(join(APP_DIRECTORY, `src/app/${route}.tsx`))).toBe(true);
    });

    it('has its listeners linked', async () => {
      expect(await resolveModule('launch-intents', 'android')).toMatchObject({
        projects: [{ packages: ['app.twosharp.launchintents.LaunchIntentsPackage'] }],
      });
    });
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
