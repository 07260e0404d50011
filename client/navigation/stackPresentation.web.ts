import './coveredScreens.css';

// Beneath a "card" the navigator sets `display: none`. FlashList then measures every row as 0 high
// and loses its scroll position. Beneath a transparent presentation, a screen keeps its layout.
export const STACK_PRESENTATION = 'transparentModal';
