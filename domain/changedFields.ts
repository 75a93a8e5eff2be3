/** The fields that an edit changed. Sending only these keeps another member's edit of the rest. */
export function getChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {}
  for (const name in edited) {
    if (edited[name] !== initial[name]) changedFields[name] = edited[name]
  }
  return changedFields
}
