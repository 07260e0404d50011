export const STACK_PRESENTATION = 'card';
