export { BookmarkButton } from './components/BookmarkButton';
export { BookmarksSection } from './components/BookmarksSection';
export { BookmarksScreen } from './screens/BookmarksScreen';
export { startBookmarkDownloads } from './services/bookmarkDownloads.service';
