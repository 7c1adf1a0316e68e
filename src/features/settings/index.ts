export { useAccountUnits } from './hooks/useAccountUnits';
export { AccountScreen } from './screens/AccountScreen';
export { DataSourcesScreen } from './screens/DataSourcesScreen';
export { MoreScreen } from './screens/MoreScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SyncScreen } from './screens/SyncScreen';
