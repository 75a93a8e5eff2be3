import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Columns'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import type { DatePickerProps } from '@/services/DatePicker'

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
}

export function BrowserDatePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const [text, setText] = useState(format(value, INPUTS[mode].pattern))

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card>
        <AppText variant="section">{title}</AppText>
        <input
          aria-label={title}
          type={INPUTS[mode].type}
          value={text}
          onChange={(event) => setText(event.target.value)}
          style={{ padding: Spacing.md, fontSize: 17 }}
        />
        <Columns>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Done" isDisabled={!text} onPress={() => onConfirm(parseISO(text))} />
        </Columns>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', padding: Spacing.page, backgroundColor: Colors.backdrop },
})
