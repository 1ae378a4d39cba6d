import assert from 'node:assert/strict';

import { getResourceName } from '@/plugins/withAndroidWidgetStrings';
import { WIDGET_KINDS, WIDGET_NAMES, type WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

import { NativeProject } from './NativeProject';

const IOS_TARGET = 'ExpoWidgetsTarget';
const APP_GROUP = 'group.app.qurancompanion.mobile';

function assertContains(project: NativeProject, filePath: string, expected: string): void {
  assert.ok(project.readFile(filePath).includes(expected), `${filePath} must contain ${expected}`);
}

function getProviderPath(name: string): string {
  return `${NativeProject.ANDROID_RESOURCES}/xml/widgetprovider_${name.toLowerCase()}.xml`;
}

function assertAndroidWidget(project: NativeProject, name: string): void {
  assertContains(project, NativeProject.ANDROID_MANIFEST, `<receiver android:name=".widget.${name}"`);
  assertContains(project, getProviderPath(name), '<appwidget-provider');
  const hasClass = project
    .listFiles('android/app/src/main/java')
    .some((file) => file.endsWith(`${name}.java`));
  assert.ok(hasClass, `the Android project must have ${name}.java`);
}

function assertAndroidPickerStrings(project: NativeProject, kind: WidgetKind): void {
  const nameResource = getResourceName(kind, 'name');
  const descriptionResource = getResourceName(kind, 'description');
  assertContains(project, NativeProject.ANDROID_MANIFEST, `android:label="@string/${nameResource}"`);
  assertContains(project, getProviderPath(WIDGET_NAMES[kind]), `"@string/${descriptionResource}"`);
  for (const file of ['values/strings.xml', 'values-b+ar/widget_strings.xml']) {
    for (const resource of [nameResource, descriptionResource]) {
      assertContains(project, `${NativeProject.ANDROID_RESOURCES}/${file}`, `<string name="${resource}">`);
    }
  }
}

function assertIosWidget(project: NativeProject, name: string): void {
  assertContains(project, `ios/${IOS_TARGET}/index.swift`, `${name}()`);
  assertContains(project, NativeProject.XCODE_PROJECT, `${name}.swift in Sources`);
}

export function assertWidgets(project: NativeProject): void {
  for (const kind of WIDGET_KINDS) {
    assertAndroidWidget(project, WIDGET_NAMES[kind]);
    assertAndroidPickerStrings(project, kind);
    assertIosWidget(project, WIDGET_NAMES[kind]);
  }
  for (const name of [WIDGET_NAMES.prayer, WIDGET_NAMES.reading]) {
    assertContains(project, getProviderPath(name), 'android:updatePeriodMillis="1800000"');
  }

  // The app and the extension exchange snapshots through the App Group.
  assertContains(project, NativeProject.ENTITLEMENTS, APP_GROUP);
  assertContains(project, `ios/${IOS_TARGET}/${IOS_TARGET}.entitlements`, APP_GROUP);

  // A tap on a widget opens a link with this scheme.
  assertContains(project, NativeProject.ANDROID_MANIFEST, 'android:scheme="qurancompanion"');
  assertContains(project, NativeProject.INFO_PLIST, '<string>qurancompanion</string>');
}
