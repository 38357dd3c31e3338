/** Runs a generator of short steps without pausing, and returns its result. */
export function runToCompletion<Result>(steps: Generator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
