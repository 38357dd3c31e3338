/** Runs `operation` and passes what it throws to `reportError`. Returns whether it completed. */
export function attemptOperation(
  operation: () => void,
  reportError: (error: unknown) => void,
): boolean {
  try {
    operation();
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}
