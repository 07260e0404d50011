// A browser scrolls the focused input into view itself. Omitting the keyboard library also keeps
// Reanimated out of the initial bundle.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
