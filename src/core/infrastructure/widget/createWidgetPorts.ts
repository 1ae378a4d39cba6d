import { Platform } from 'react-native';

import { createAndroidWidgets } from './createAndroidWidgets';
import { createIosWidgets } from './createIosWidgets';
import type { WidgetPorts } from '../../application/ports/widget';
import { createCorePorts } from '../device/createCorePorts';

export function createWidgetPorts(): WidgetPorts {
  return {
    homeScreenWidgets: Platform.OS === 'ios' ? createIosWidgets() : createAndroidWidgets(createCorePorts()),
  };
}
