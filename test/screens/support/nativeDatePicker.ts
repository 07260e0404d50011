export const openAndroidPicker = jest.fn();

export default { open: openAndroidPicker, dismiss: jest.fn() };
