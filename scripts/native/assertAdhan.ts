import assert from 'node:assert/strict';
import path from 'node:path';

import { NativeProject } from './NativeProject';
import { listSoundFileNames, readAdhanManifest } from '../assets/adhan/readAdhanManifest';

const IOS_SOUND_LIMIT_MS = 30_000;

function listAdhanFiles(project: NativeProject, directory: string): string[] {
  return project
    .listFiles(directory)
    .map((filePath) => path.basename(filePath))
    .filter((fileName) => fileName.startsWith('adhan_'))
    .sort();
}

function assertSounds(project: NativeProject): void {
  const manifest = readAdhanManifest();
  const segmentNames = listSoundFileNames(manifest, 'ios');
  assert.deepEqual(
    listAdhanFiles(project, `${NativeProject.ANDROID_RESOURCES}/raw`),
    listSoundFileNames(manifest, 'android').sort(),
  );
  assert.match(project.readFile(`${NativeProject.ANDROID_RESOURCES}/raw/keep_adhan.xml`), /@raw\/adhan_\*/);
  assert.deepEqual(listAdhanFiles(project, 'ios'), [...segmentNames].sort());

  const xcodeProject = project.readFile(NativeProject.XCODE_PROJECT);
  for (const { fileName, durationMs } of manifest.voices.flatMap((voice) => voice.segments)) {
    assert.ok(xcodeProject.includes(`${fileName} in Resources`), `${fileName} is not an Xcode resource`);
    assert.ok(durationMs < IOS_SOUND_LIMIT_MS, `${fileName} lasts ${durationMs} ms`);
  }
}

export function assertAdhan(project: NativeProject): void {
  assertSounds(project);

  const androidManifest = project.readFile(NativeProject.ANDROID_MANIFEST);
  assert.match(androidManifest, /android\.permission\.USE_EXACT_ALARM"\s*\/>/);
  assert.match(androidManifest, /android\.permission\.SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);

  const entitlements = project.readFile(NativeProject.ENTITLEMENTS);
  assert.match(entitlements, /com\.apple\.developer\.usernotifications\.time-sensitive/);
  assert.doesNotMatch(entitlements, /aps-environment/);

  const infoPlist = project.readFile(NativeProject.INFO_PLIST);
  assert.match(infoPlist, /com\.expo\.modules\.backgroundtask\.processing/);
  assert.doesNotMatch(infoPlist, /<string>(remote-notification|location)<\/string>/);
}
