type RunExclusively = (task: () => Promise<void>) => Promise<void>

/** Returns a function that runs its tasks one at a time, in the order of the calls. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = Promise.allSettled([result])
    return result
  }
}
