import { useNavigation } from '@react-navigation/native'

type FarmNavigation = {
  openFarmHome: (farmId: string, yardId?: string) => void
  openFarmList: () => void
}

/** Both close every screen above the tabs. */
export function useFarmNavigation(): FarmNavigation {
  const navigation = useNavigation()

  return {
    openFarmHome(farmId, yardId) {
      const params = { screen: 'FarmHome', params: { farmId, yardId }, pop: true } as const
      navigation.navigate('Tabs', { screen: 'Farms', params }, { pop: true })
    },
    openFarmList() {
      const params = { screen: 'FarmList', pop: true } as const
      navigation.navigate('Tabs', { screen: 'Farms', params }, { pop: true })
    },
  }
}
