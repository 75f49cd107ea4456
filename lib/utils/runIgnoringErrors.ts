/** Runs a side effect whose failure must not reach the caller. */
export async function runIgnoringErrors(effect: () => unknown) {
  try {
    await effect();
  } catch (error) {
    console.warn(error);
  }
}
