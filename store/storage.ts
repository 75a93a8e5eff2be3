import AsyncStorage from '@react-native-async-storage/async-storage'

import { StorageError } from '@/utils/errors'

// A change to a stored format takes a new version here, with a migration from the previous one.
const PREFIX = 'binstead/v1'

// Android accepts a value above 2 MB but cannot read it back.
const MAX_VALUE_BYTES = 2_000_000
const MAX_BYTES_PER_CHARACTER = 3

export const USER_KEY = `${PREFIX}/user`
export const TUTORIALS_KEY = `${PREFIX}/tutorials`

export function getUserKey(userId: string, name: 'queue' | 'preferences' | 'farmIds'): string {
  return `${PREFIX}/${userId}/${name}`
}

export function getFarmKey(userId: string, farmId: string): string {
  return `${PREFIX}/${userId}/farms/${farmId}`
}

export async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key)
  return json === null ? null : JSON.parse(json)
}

export async function writeJson(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value)
  if (exceedsValueLimit(json)) throw new StorageError(`The value exceeds ${MAX_VALUE_BYTES} bytes`)
  try {
    await AsyncStorage.setItem(key, json)
  } catch (error) {
    throw new StorageError('AsyncStorage.setItem failed', { cause: error })
  }
}

export async function removeKeysWithPrefix(...prefixes: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  const matchingKeys = keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)))
  await Promise.all(matchingKeys.map((key) => AsyncStorage.removeItem(key)))
}

function exceedsValueLimit(json: string): boolean {
  if (json.length * MAX_BYTES_PER_CHARACTER <= MAX_VALUE_BYTES) return false
  return new TextEncoder().encode(json).length > MAX_VALUE_BYTES
}
