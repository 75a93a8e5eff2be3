import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'

import { Spacing } from '@/constants/layout'
import { useContentPadding } from '@/hooks/useContentPadding'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

type Props<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
> & {
  header?: ReactNode
  footer?: ReactNode
  onRefresh: () => Promise<unknown>
}

/** The scrolling body of a screen whose list can be long. */
export function ScreenList<Item>({
  header,
  footer,
  onRefresh,
  ...listProps
}: Props<Item>): ReactNode {
  const padding = useContentPadding()
  const refreshProps = usePullToRefresh(onRefresh)

  return (
    <FlashList
      {...listProps}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top, and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md, paddingBottom: Spacing.md },
  footer: { gap: Spacing.md, paddingTop: Spacing.md },
})
