/** One failed call to the phone must not stop the rest, whether it throws or rejects. */
export async function attempt<Result>(call: () => Promise<Result>, otherwise: Result): Promise<Result> {
  try {
    return await call();
  } catch {
    return otherwise;
  }
}

export function succeeds(call: () => Promise<unknown>): Promise<boolean> {
  return attempt(() => call().then(() => true), false);
}
