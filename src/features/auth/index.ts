export { DisplayNameSheet } from './components/DisplayNameSheet';
export { RecordListScreen } from './components/RecordListScreen';
export { SignInButton } from './components/SignInButton';
export { SignInSheetHost } from './components/SignInSheet';
export { useAccountAction } from './hooks/useAccountAction';
export { buildProfileMutation, DEFAULT_DISPLAY_NAME, useProfile } from './hooks/useProfile';
export { deleteAccount, signOut, startSession } from './services/session.service';
