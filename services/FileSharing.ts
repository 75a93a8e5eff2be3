export type FileSharing = {
  /** Opens the share sheet with a CSV file. */
  shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>
}
