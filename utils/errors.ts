/** No answer came from the API: no signal, a timeout, or a captive portal's page. */
export class ConnectionError extends Error {}

/** The phone's storage refused a write. */
export class StorageError extends Error {}
