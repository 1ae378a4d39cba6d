import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertAdhan } from './assertAdhan';
import { assertBackup } from './assertBackup';
import { assertAndroidBundle, assertIosBundle } from './assertBundles';
import { assertAndroidPermissions, assertIosUsageDescriptions } from './assertPermissions';
import { assertWidgets } from './assertWidgets';
import { NativeProject } from './NativeProject';
import { runPackageScript } from './runExpo';
import { REPOSITORY_ROOT } from '../assets/paths';

type Checks = Record<string, (project: NativeProject) => unknown>;

const PREBUILD_CHECKS: Checks = {
  autolinking: () => runPackageScript('expo/bin/autolinking', ['verify'], REPOSITORY_ROOT),
  'Android permissions': assertAndroidPermissions,
  'iOS usage descriptions': assertIosUsageDescriptions,
  'adhan sounds and entitlements': assertAdhan,
  'exclusion from OS backups': assertBackup,
  widgets: assertWidgets,
};

const BUNDLE_CHECKS: Checks = { 'Android bundle': assertAndroidBundle, 'iOS bundle': assertIosBundle };

function runChecks(project: NativeProject, checks: Checks): void {
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      runCheck(project);
      console.log(`ok   ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

const project = NativeProject.generate(mkdtempSync(path.join(tmpdir(), 'quran-native-')));
runChecks(project, PREBUILD_CHECKS);

// The argument `prebuild` skips the slow exports and keeps the generated projects for inspection.
if (process.argv[2] === 'prebuild') {
  console.log(`Generated projects: ${project.directory}`);
} else {
  runChecks(project, BUNDLE_CHECKS);
  rmSync(project.directory, { recursive: true });
}
