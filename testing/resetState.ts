import AsyncStorage from '@react-native-async-storage/async-storage'

// A warning from React or a library is a fault in the app, so it fails the test.
function throwConsoleMessage(...parts) {
  throw new Error(jest.requireActual('node:util').format(...parts))
}

beforeEach(async () => {
  jest.clearAllMocks()
  jest.spyOn(console, 'error').mockImplementation(throwConsoleMessage)
  jest.spyOn(console, 'warn').mockImplementation(throwConsoleMessage)
  await AsyncStorage.clear()
})
