import { FakeDatePicker } from './FakeDatePicker'

export function createTokenStorage(initialToken = null) {
  let token = initialToken
  return {
    getToken: async () => token,
    setToken: async (newToken) => void (token = newToken),
    deleteToken: async () => void (token = null),
  }
}

export function createServices({ billing = {}, ...overrides } = {}) {
  return {
    settings: {
      apiUrl: 'https://api.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    billing: {
      managementUrl: 'https://example.com/subscriptions',
      getProduct: async () => ({ displayPrice: '$99.99', period: 'year' }),
      getStatus: async () => [],
      restore: async () => [],
      purchase: async () => ({ status: 'cancelled' }),
      finishTransaction: jest.fn(async () => undefined),
      addPurchaseListener: () => () => undefined,
      ...billing,
    },
    tokenStorage: createTokenStorage('token'),
    fileSharing: { shareCsv: jest.fn(async () => undefined) },
    DatePicker: FakeDatePicker,
    ...overrides,
  }
}
