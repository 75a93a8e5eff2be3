import AsyncStorage from '@react-native-async-storage/async-storage'

import { StorageError } from '@/utils/errors'
import { reportUnexpectedError } from '@/utils/reportError'

// A change to a stored format takes a new version here, with a migration from the previous one.
const PREFIX = 'binstead/v1'

// Android accepts a value above 2 MB but cannot read it back.
export const MAX_VALUE_BYTES = 2_000_000
const MAX_BYTES_PER_CHARACTER = 3

export const USER_KEY = `${PREFIX}/user`
export const TUTORIALS_KEY = `${PREFIX}/tutorials`

export function getUserPrefix(userId: string): string {
  return `${PREFIX}/${userId}/`
}

export function getUserKey(userId: string, name: 'queue' | 'preferences' | 'farmIds'): string {
  return getUserPrefix(userId) + name
}

export function getFarmKey(userId: string, farmId: string): string {
  return `${getUserPrefix(userId)}farms/${farmId}`
}

export async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key)
  return json === null ? null : JSON.parse(json)
}

/** For a value that can be rebuilt: an unreadable one counts as absent, so the app still starts. */
export async function readCachedJson<Value>(key: string): Promise<Value | null> {
  try {
    return await readJson<Value>(key)
  } catch (error) {
    reportUnexpectedError(error)
    return null
  }
}

export async function writeJson(
  key: string,
  value: unknown,
  maxByteCount = MAX_VALUE_BYTES,
): Promise<void> {
  const json = JSON.stringify(value)
  if (exceedsByteCount(json, maxByteCount)) {
    throw new StorageError(`The value exceeds ${maxByteCount} bytes`)
  }
  try {
    await AsyncStorage.setItem(key, json)
  } catch (error) {
    throw new StorageError('AsyncStorage.setItem failed', { cause: error })
  }
}

export async function removeKeys(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)))
}

export async function removeKeysWithPrefix(...prefixes: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  await removeKeys(keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))))
}

function exceedsByteCount(json: string, maxByteCount: number): boolean {
  if (json.length * MAX_BYTES_PER_CHARACTER <= maxByteCount) return false
  return new TextEncoder().encode(json).length > maxByteCount
}
