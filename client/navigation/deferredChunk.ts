// Everything that the web app loads after sign-in is usable. It is one chunk, because Metro moves
// modules that two lazy chunks share, such as Reanimated, into the initial download.
export { WalkthroughCarousel } from '@/screens/walkthrough/WalkthroughCarousel';
export { SignedInApp } from './SignedInApp';
