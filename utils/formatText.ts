import { formatNumber } from './formatNumber'

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`
}

/** Joins the parts that have text: "2:41 PM · Sam". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** The API gives no name for a deleted account. */
export function formatAuthor(displayName: string | null): string {
  return displayName ?? 'Former member'
}
