import { View } from 'react-native';

/** iOS's calendar view. */
export default function DateTimePicker(props: object) {
  return <View {...props} testID="calendar" />;
}

/** Android's dialog, which is the system's own. */
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
