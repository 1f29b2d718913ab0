/** Input that the tools will not take. Its message is for the maintainer. */
class Refusal extends Error {}

/** Puts `where` (a file, a line) in front of any refusal from `read`. */
export const at = <T>(where: string, read: () => T): T => {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal
      ? new Refusal(`${where}: ${error.message}`)
      : error;
  }
};

export const refuse = (message: string): never => {
  throw new Refusal(message);
};

/** Runs a command; a refusal ends it with its message and no stack trace. */
export const runCommand = async (
  command: () => void | Promise<void>,
): Promise<void> => {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
};
