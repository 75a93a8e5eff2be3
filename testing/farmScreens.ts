import { createBins, createSnapshot } from './factories'
import { pressButton, renderFarm } from './renderApp'

// Each opens a screen on a farm whose bins have the given overrides.

export function openFarmHome(binOverrides = [{}], snapshotOverrides = {}, options = {}) {
  const bins = createBins(...binOverrides)
  return renderFarm(createSnapshot({ bins, ...snapshotOverrides }), options)
}

export async function openBinDetail(...farmArguments) {
  await openFarmHome(...farmArguments)
  await pressButton('All bins')
  await pressButton(/^Bin 1/)
}

export async function openBinAction(actionName, ...farmArguments) {
  await openBinDetail(...farmArguments)
  await pressButton('More bin actions')
  await pressButton(actionName)
}

export async function openLoadForm(...farmArguments) {
  await openFarmHome(...farmArguments)
  await pressButton('New load')
}

export async function openLoadLog(...farmArguments) {
  await openFarmHome(...farmArguments)
  await pressButton('Truckloads')
}
