export { SendRoutePage } from './components/SendRoutePage';
export { AddDeviceScreen } from './screens/AddDeviceScreen';
export { DevicesScreen } from './screens/DevicesScreen';
export { startCourseQueue } from './services/courseDelivery.service';
