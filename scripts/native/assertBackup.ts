import assert from 'node:assert/strict';

import { DOWNLOADS_DIRECTORY_NAME } from '@/src/core/domain/media/paths';

import { NativeProject } from './NativeProject';
import { runPackageScript } from './runExpo';

const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const SUBSCRIBER_NAME = 'BackupExclusionSubscriber';

function assertAndroidRules(project: NativeProject): void {
  const manifest = project.readFile(NativeProject.ANDROID_MANIFEST);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);

  const rules = project.readFile(`${NativeProject.ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const section = rules.split(sectionName)[1] ?? '';
    for (const domain of DATA_DOMAINS) {
      assert.ok(
        section.includes(`<exclude domain="${domain}" path="." />`),
        `${sectionName} includes ${domain}`,
      );
    }
  }
}

function assertIosExclusion(project: NativeProject): void {
  const linkedModules = runPackageScript(
    'expo/bin/autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    project.directory,
  );
  assert.ok(linkedModules.includes(`"${SUBSCRIBER_NAME}"`), `${SUBSCRIBER_NAME} is not autolinked`);

  const source = project.readFile(`modules/backup-exclusion/ios/${SUBSCRIBER_NAME}.swift`);
  assert.ok(
    source.includes(`"${DOWNLOADS_DIRECTORY_NAME}"`),
    `${SUBSCRIBER_NAME} lacks ${DOWNLOADS_DIRECTORY_NAME}`,
  );

  // AsyncStorage excludes its directory unless this key overrides it.
  assert.doesNotMatch(project.readFile(NativeProject.INFO_PLIST), /RCTAsyncStorageExcludeFromBackup/);
}

export function assertBackup(project: NativeProject): void {
  assertAndroidRules(project);
  assertIosExclusion(project);
}
