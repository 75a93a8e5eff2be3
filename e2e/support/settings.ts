const basePort = Number(process.env.E2E_PORT ?? 8100)

export const API_PORT = String(basePort)
export const APP_PORT = String(basePort + 1)
export const API_URL = `http://127.0.0.1:${API_PORT}`
export const APP_URL = `http://127.0.0.1:${APP_PORT}`
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql:///binstead_e2e'
