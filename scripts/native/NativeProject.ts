import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';
import { REPOSITORY_ROOT } from '../assets/paths';

const LINKED_ENTRIES = ['node_modules', 'assets'];
const SKIPPED_ENTRIES = ['.git', '.expo', 'android', 'ios', 'output', 'dev', 'test'];

/** The generated Android and iOS projects, in a copy of the repository that has no dev/ or test/. */
export class NativeProject {
  static readonly ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  static readonly ANDROID_RESOURCES = 'android/app/src/main/res';
  static readonly INFO_PLIST = 'ios/QuranCompanion/Info.plist';
  static readonly ENTITLEMENTS = 'ios/QuranCompanion/QuranCompanion.entitlements';
  static readonly XCODE_PROJECT = 'ios/QuranCompanion.xcodeproj/project.pbxproj';

  private constructor(readonly directory: string) {}

  static generate(directory: string): NativeProject {
    for (const entry of readdirSync(REPOSITORY_ROOT).filter((name) => !SKIPPED_ENTRIES.includes(name))) {
      const [source, target] = [path.join(REPOSITORY_ROOT, entry), path.join(directory, entry)];
      if (LINKED_ENTRIES.includes(entry)) {
        symlinkSync(source, target, 'junction');
      } else {
        cpSync(source, target, { recursive: true });
      }
    }
    runExpo(['prebuild', '--no-install'], directory);
    return new NativeProject(directory);
  }

  readFile(relativePath: string): string {
    return readFileSync(path.join(this.directory, relativePath), 'utf8');
  }

  /** Returns the paths below `relativePath`, relative to it. */
  listFiles(relativePath: string): string[] {
    return readdirSync(path.join(this.directory, relativePath), { recursive: true, encoding: 'utf8' });
  }
}
