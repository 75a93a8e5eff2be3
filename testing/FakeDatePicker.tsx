import { TextInput } from 'react-native'

/** A field named after the picker's title. Typing a local time confirms it. */
export function FakeDatePicker({ title, onConfirm }) {
  return <TextInput aria-label={title} onChangeText={(text) => onConfirm(new Date(text))} />
}
