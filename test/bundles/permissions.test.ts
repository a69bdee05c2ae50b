import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/runner/constants';
import { createRunDirectory } from '../../dev/runner/emulators';
import { runExpo } from '../../dev/runner/expo';
import { createLifecycle } from '../../dev/runner/lifecycle';

const lifecycle = createLifecycle();
let androidManifest;
let infoPlist;
let xcodeProject;

beforeAll(async () => {
  // Prebuild writes into the project and edits its package.json, so it runs on a copy.
  const projectDirectory = await createRunDirectory(lifecycle);
  await cp(path.join(ROOT_DIRECTORY, 'frontend'), projectDirectory, {
    recursive: true,
    filter: (source) => !/\/frontend\/(android|ios)$/.test(source),
  });
  await runExpo(lifecycle, {
    projectDirectory,
    cliArguments: ['prebuild', '--no-install'],
    environment: {
      EXPO_NO_GIT_STATUS: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    },
  });
  const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');
  androidManifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  infoPlist = await readProjectFile('ios/Farelane/Info.plist');
  xcodeProject = await readProjectFile('ios/Farelane.xcodeproj/project.pbxproj');
});

afterAll(() => lifecycle.stop());

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

test('Android asks for foreground location, and not for background location or storage', () => {
  // An element with `tools:node="remove"` blocks its permission and does not match.
  const pattern = /<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g;
  expect(findMatches(androidManifest, pattern)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('iOS asks only for location while the app is in use', () => {
  expect(findMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual([
    // Added by the workspace's expo-dev-client, for debug builds only: see the next test.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('an iOS release build removes the local network permission', () => {
  expect(xcodeProject).toContain('Strip Local Network Keys for Release');
});

test('iOS keeps tracking a trip in the background', () => {
  const backgroundModes = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(
    infoPlist,
  )[1];
  expect(findMatches(backgroundModes, /<string>(.*?)<\/string>/g)).toContain('location');
});
