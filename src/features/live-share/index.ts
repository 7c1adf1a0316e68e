export { LiveShareButton } from './components/LiveShareButton';
export { useActiveShare, useHasUnsentStop } from './hooks/useActiveShare';
export { useLiveShareOffer } from './hooks/useLiveShareOffer';
export { LiveShareScreen } from './screens/LiveShareScreen';
export type { SharedRoute } from './types';
