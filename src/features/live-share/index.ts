export { LiveShareButton } from './components/LiveShareButton';
export { useActiveShare, useHasUnsentStop } from './hooks/useActiveShare';
export { useLiveShareOffer } from './hooks/useLiveShareOffer';
export { useLiveShareReminder } from './hooks/useLiveShareReminder';
export { LiveShareScreen } from './screens/LiveShareScreen';
export { retryUnsentShareChanges } from './services/unsentChanges.service';
export type { SharedRoute } from './types';
