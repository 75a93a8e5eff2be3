import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { AndroidDatePicker } from './AndroidDatePicker'
import { IosDatePicker } from './IosDatePicker'

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native')
  return {
    __esModule: true,
    default: (props) => <View aria-label="Date wheel" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  }
})

const CHOSEN_TIME = new Date('2026-09-01T14:30')

function renderPicker(Picker, mode) {
  const onConfirm = jest.fn()
  const now = new Date()
  render(<Picker title="When" mode={mode} value={now} maximumDate={now} onConfirm={onConfirm} />)
  return onConfirm
}

function answerAndroidDialog(date) {
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)
}

test('the iOS picker confirms the time on its wheel', () => {
  const onConfirm = renderPicker(IosDatePicker, 'datetime')

  fireEvent(screen.getByLabelText('Date wheel'), 'valueChange', {}, CHOSEN_TIME)
  fireEvent.press(screen.getByRole('button', { name: /done/i }))

  expect(onConfirm).toHaveBeenCalledWith(CHOSEN_TIME)
})

test('the Android picker confirms a time only after both dialogs', () => {
  const onConfirm = renderPicker(AndroidDatePicker, 'datetime')

  answerAndroidDialog(new Date('2026-09-01T00:00'))
  answerAndroidDialog(CHOSEN_TIME)

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]])
})

test('the Android picker confirms a day after one dialog', () => {
  const onConfirm = renderPicker(AndroidDatePicker, 'date')

  answerAndroidDialog(CHOSEN_TIME)

  expect(onConfirm).toHaveBeenCalledWith(CHOSEN_TIME)
})
