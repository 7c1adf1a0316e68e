export { InterruptionPrompt } from './components/InterruptionPrompt';
export { ReturnBar } from './components/ReturnBar';
export { RouteLoader } from './components/RouteLoader';
export { FollowScreen } from './screens/FollowScreen';
export { RecordScreen } from './screens/RecordScreen';
export { SaveActivityScreen } from './screens/SaveActivityScreen';
export { getRecorder } from './services/recorder.service';
export { getRecordingStore, useRecordingState } from './store/recordingStore';
export type { RouteReference } from './types';
