export { SignInSheetHost } from './SignInSheet';
