import { registerApp } from './AppRoot';
import { registerDeviceTasks } from './registerDeviceTasks';
import { createDeviceServices } from './src/core/infrastructure/createDeviceServices';

const services = createDeviceServices();

registerDeviceTasks(services);
registerApp(services);
