/** Runs a generator to its end without pausing and returns its result. */
export function finishSteps<Result>(steps: Generator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
