import { Command, InvalidArgumentError } from 'commander';
import { explore, type Options } from '../test/simulation/explore';

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

async function soak(options: Options): Promise<void> {
  console.log(`Simulating ${options.runs} runs from seed ${options.seed}`);
  const { runs, reached, violation } = await explore(options);
  if (violation) {
    console.log(violation);
    process.exitCode = 1;
  } else {
    console.log('Runs that reached each state:');
    for (const [state, count] of [...reached].sort()) {
      console.log(`${String(count).padStart(8)}  ${state}`);
    }
  }
  console.log(`${runs} runs, ${violation ? 1 : 0} violations`);
}

void new Command('npm run -s soak --')
  .description('Simulates the outbox under faults, and stops at the first violation.')
  .option('--runs <count>', 'how many scenarios to play', wholeNumber, 1000)
  .option('--seed <number>', 'the same seed gives the same scenarios', wholeNumber, 1)
  .option('--no-shrink', 'print a violation as it was found')
  .action(soak)
  .parseAsync();
