import { createInterface } from 'node:readline';

import { readLexiconFile } from '../lexicon/lexiconFile';
import { runCommand } from '../runCommand';
import { createUnlockedKeyboard, typeLine } from './typeLine';

/** Prints one JSON line per input line. A line that cannot be typed gets an `error` field. */
async function transliterateLines(): Promise<void> {
  const lexicon = readLexiconFile();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    try {
      console.log(JSON.stringify(typeLine(createUnlockedKeyboard(lexicon), line)));
    } catch (error) {
      console.log(JSON.stringify({ candidates: [], fieldText: '', error: String(error) }));
      process.exitCode = 1;
    }
  }
}

runCommand(transliterateLines);
