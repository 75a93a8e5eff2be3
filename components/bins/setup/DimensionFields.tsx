import type { ReactNode } from 'react'

import { AS_USER_EDIT } from '@/components/form/createResolver'
import { NumberField } from '@/components/form/NumberField'
import { AppText } from '@/components/ui/AppText'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { Columns } from '@/components/ui/Columns'
import { Spacing } from '@/constants/layout'
import type { Dimension } from '@/domain/capacity'

import type { BinSetupFormApi, BinSetupValues } from './binSetupForm'

const COMMON_DIAMETERS_FT = ['15', '18', '21', '24', '27', '30', '33', '36', '42', '48']

type Props = { form: BinSetupFormApi; values: BinSetupValues }

export function DimensionFields({ form, values: { shape, unit, diameter } }: Props): ReactNode {
  const isRound = shape !== 'rectFlat'
  const hasCone = shape === 'roundHopper'

  function renderField(name: Dimension, label: string, nextName?: Dimension): ReactNode {
    return (
      <NumberField
        control={form.control}
        name={name}
        label={label}
        unit={unit}
        onNext={nextName && (() => form.setFocus(nextName))}
      />
    )
  }

  return (
    <>
      {isRound ? (
        renderField('diameter', 'Diameter', 'eaveHeight')
      ) : (
        <Columns>
          {renderField('length', 'Length', 'width')}
          {renderField('width', 'Width', 'eaveHeight')}
        </Columns>
      )}
      {isRound && unit === 'ft' && (
        <ChipRow parentPadding={Spacing.lg}>
          {COMMON_DIAMETERS_FT.map((commonDiameter) => (
            <Chip
              key={commonDiameter}
              role="radio"
              label={commonDiameter}
              accessibleName={`${commonDiameter} ft wide`}
              isSelected={commonDiameter === diameter}
              onPress={() => form.setValue('diameter', commonDiameter, AS_USER_EDIT)}
            />
          ))}
        </ChipRow>
      )}
      <Columns>
        {renderField('eaveHeight', 'Eave height', hasCone ? 'coneHeight' : undefined)}
        {hasCone && renderField('coneHeight', 'Cone height')}
      </Columns>
      <AppText variant="caption">
        Eave height is the straight wall, without the {hasCone ? 'cone' : 'roof'}.
      </AppText>
    </>
  )
}
