/** Runs commands one at a time, in order. */
export class CommandQueue {
  private tail: Promise<unknown> = Promise.resolve();

  constructor(private readonly reportError: (error: unknown) => void) {}

  /** Never rejects: a failed command is reported and resolves undefined. */
  enqueueCommand<Result>(command: () => Promise<Result> | Result): Promise<Result | undefined> {
    const result = this.tail.then(command).catch((error: unknown) => {
      this.reportError(error);
      return undefined;
    });
    this.tail = result;
    return result;
  }
}
