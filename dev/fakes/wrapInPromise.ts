/** Returns `action` as an asynchronous function, as native modules expose theirs. */
export function wrapInPromise<Parameters extends unknown[], Result>(
  action: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => new Promise(resolve => resolve(action(...parameters)));
}
