import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactNode } from 'react'
import { Button, StyleSheet, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'
import { Typography } from '@/constants/typography'

import type { DatePickerProps } from '../DatePicker'

/** An overlay, not a modal: it can open while a menu's modal is still closing. */
export function IosDatePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DatePickerProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value)
  const insets = useSafeAreaInsets()

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Button title="Cancel" color={Colors.textSecondary} onPress={onCancel} />
          <Text role="heading" style={Typography.row}>
            {title}
          </Text>
          <Button title="Done" color={Colors.primary} onPress={() => onConfirm(selectedValue)} />
        </View>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant="light"
          value={selectedValue}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: Colors.backdrop },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: Spacing.md,
  },
})
