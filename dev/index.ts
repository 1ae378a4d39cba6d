import './sampleData';

import { registerApp } from '@/AppRoot';
import { registerDeviceTasks } from '@/registerDeviceTasks';

import { prepareBrowser } from './browser/prepareBrowser';
import { exposeDevBridge } from './controls/devBridge';
import { DevWrapper } from './controls/DevWrapper';
import { createDevServices } from './createDevServices';
import { IS_BROWSER } from './isBrowser';

const services = createDevServices();

if (IS_BROWSER) {
  prepareBrowser();
  exposeDevBridge(services);
} else {
  registerDeviceTasks(services);
}
registerApp(services, DevWrapper);
