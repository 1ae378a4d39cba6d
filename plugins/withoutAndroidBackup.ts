import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function createSection(name: string): string {
  const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />\n`);
  return `  <${name}>\n${exclusions.join('')}  </${name}>\n`;
}

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${createSection('cloud-backup')}${createSection('device-transfer')}</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RULES_NAME}.xml`), RULES);
      return modConfig;
    },
  ]);

/**
 * `allowBackup: false` suffices up to Android 11. Later versions can still transfer data between devices, which
 * would copy download records and tokens that are invalid on the new phone.
 */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

export default withoutAndroidBackup;
