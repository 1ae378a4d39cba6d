import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { USAGE_DESCRIPTIONS } from '@/plugins/config/usageDescriptions';

import { NativeProject } from './NativeProject';
import { runPackageScript } from './runExpo';
import { REPOSITORY_ROOT } from '../assets/paths';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--platform', 'android', '--json'], REPOSITORY_ROOT),
  );
}

function readLibraryManifests(): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: { sourceDir: string }[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
  }>('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function listPermissionNames(elements: string[]): string[] {
  return elements.map((element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)![1]);
}

/** Gradle merges the manifests of the app and its libraries, then drops what the app marks for removal. */
export function assertAndroidPermissions(project: NativeProject): void {
  const manifests = [project.readFile(NativeProject.ANDROID_MANIFEST), ...readLibraryManifests()].join('\n');
  const elements = manifests.replace(/<!--[^]*?-->/g, '').match(/<uses-permission\b[^>]*>/g) ?? [];
  const removedNames = listPermissionNames(
    elements.filter((element) => element.includes('tools:node="remove"')),
  );
  const mergedNames = [...new Set(listPermissionNames(elements))].filter(
    (name) => !removedNames.includes(name),
  );
  assert.deepEqual(mergedNames.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

export function assertIosUsageDescriptions(project: NativeProject): void {
  const declaredKeys = project.readFile(NativeProject.INFO_PLIST).match(/NS\w+UsageDescription/g) ?? [];
  // A build phase of expo-dev-client removes the local network description from release builds.
  const releaseKeys = declaredKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(releaseKeys.sort(), Object.keys(USAGE_DESCRIPTIONS.en).sort());

  for (const [language, descriptions] of Object.entries(USAGE_DESCRIPTIONS)) {
    const strings = project.readFile(`ios/QuranCompanion/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const [key, description] of Object.entries(descriptions)) {
      assert.ok(strings.includes(description), `${language}.lproj lacks ${key}`);
    }
  }
}
