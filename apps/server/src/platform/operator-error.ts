/** A mistake that the person running a command can put right. It is printed without a stack. */
export class OperatorError extends Error {}

export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
