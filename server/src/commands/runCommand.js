/** Runs a command's `main`; a failure prints one line and sets exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    // A refused connection to a dual-stack host has a code and no message.
    console.error(`Error: ${error.message || error.code}`);
    process.exitCode = 1;
  }
}
