/** Shows nothing, as on Android, where the picker is a dialog of the system's. */
export default function DateTimePicker() {
  return null;
}

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
