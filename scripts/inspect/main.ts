import { refuse, runCommand } from "../lib/refusal";
import { locate } from "./locate";

const COMMANDS = new Map<
  string,
  (args: string[]) => object[] | Promise<object[]>
>([["locate", locate]]);

const USAGE = `Usage: npm run -s inspect -- COMMAND
  locate FILE.csv [--lang fr]   the banner for each row of lat, lon[, accuracy][, t]`;

void runCommand(async () => {
  const [name, ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name) ?? refuse(USAGE);
  const lines = await command(args);
  process.stdout.write(
    lines.map((line) => `${JSON.stringify(line)}\n`).join(""),
  );
});
