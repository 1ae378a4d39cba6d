import {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cpSync, writeFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SOUND_DIRECTORY = 'assets/generated/adhan';

/** Only JavaScript names the recordings, so the resource shrinker would remove them. React Native owns `keep.xml`. */
const KEEP_FILE_NAME = 'keep_adhan.xml';
const KEEP_RULES = '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/adhan_*" />\n';

const withAndroidRecordings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const rawDirectory = path.join(resourceDirectory, 'raw');
      cpSync(path.join(projectRoot, SOUND_DIRECTORY, 'android'), rawDirectory, { recursive: true });
      writeFileSync(path.join(rawDirectory, KEEP_FILE_NAME), KEEP_RULES);
      return modConfig;
    },
  ]);

const withIosSegments: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    const project = modConfig.modResults;
    const sourceDirectory = path.join(projectRoot, SOUND_DIRECTORY, 'ios');
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    cpSync(sourceDirectory, IOSConfig.Paths.getSourceRoot(projectRoot), { recursive: true });

    for (const fileName of await readdir(sourceDirectory)) {
      const filepath = `${groupName}/${fileName}`;
      if (!project.hasFile(filepath)) {
        IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName, project, isBuildFile: true });
      }
    }
    return modConfig;
  });

/** The `sounds` option of expo-notifications would copy every file into both platforms. */
const withAdhanSounds: ConfigPlugin = (config) => withIosSegments(withAndroidRecordings(config));

export default withAdhanSounds;
