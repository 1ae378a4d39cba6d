import { AndroidConfig, withDangerousMod, withStringsXml, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

import { widgets as arabicStrings } from '../locales/ar/widgets';
import { widgets as englishStrings } from '../locales/en/widgets';
import { WIDGET_KINDS, WIDGET_NAMES, type WidgetKind } from '../src/core/domain/widget/widgetSnapshot';

const FIELDS = ['name', 'description'] as const;
const ARABIC_STRINGS_PATH = 'app/src/main/res/values-b+ar/widget_strings.xml';

type Field = (typeof FIELDS)[number];

/** Follows the name that react-native-android-widget gives a description. */
export function getResourceName(kind: WidgetKind, field: Field): string {
  return `widget_${WIDGET_NAMES[kind].toLowerCase()}_${field}`;
}

function createResourceItems(
  strings: Record<WidgetKind, Record<Field, string>>,
): AndroidConfig.Resources.ResourceItemXML[] {
  return WIDGET_KINDS.flatMap((kind) =>
    FIELDS.map((field) => ({ $: { name: getResourceName(kind, field) }, _: strings[kind][field] })),
  );
}

const withArabicStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, ARABIC_STRINGS_PATH),
        xml: { resources: { string: createResourceItems(arabicStrings) } },
      });
      return modConfig;
    },
  ]);

/** Gives the launcher's widget picker its names and descriptions in the phone's language. */
const withAndroidWidgetStrings: ConfigPlugin = (config) =>
  withStringsXml(withArabicStrings(config), (modConfig) => {
    AndroidConfig.Strings.setStringItem(createResourceItems(englishStrings), modConfig.modResults);
    return modConfig;
  });

export default withAndroidWidgetStrings;
