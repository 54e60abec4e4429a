import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { createInterface } from 'node:readline';
import { parentPort, Worker, type MessagePort } from 'node:worker_threads';

import { readLexiconFile } from '../lexicon/lexiconFile';
import { runCommand } from '../runCommand';
import { createUnlockedKeyboard, typeLine, type TypingResult } from './typeLine';

/** `error` is set for a line that the keyboard has no keys for. */
type LineResult = TypingResult & Readonly<{ error?: string }>;

const MAX_WORKER_COUNT = 4;

function runWorker(port: MessagePort): void {
  const lexicon = readLexiconFile();
  port.on('message', (line: string) => {
    try {
      port.postMessage(typeLine(createUnlockedKeyboard(lexicon), line));
    } catch (error) {
      port.postMessage({ candidates: [], fieldText: '', error: String(error) });
    }
  });
}

/** Distributes the lines among workers in turn, and prints one JSON line for each, in input order. */
async function transliterateLines(): Promise<void> {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const workers = Array.from({ length: workerCount }, () => new Worker(__filename));
  const replies = workers.map((worker) => on(worker, 'message'));

  async function printNextResult(workerIndex: number): Promise<void> {
    const [result]: [LineResult] = (await replies[workerIndex].next()).value;
    console.log(JSON.stringify(result));
    if (result.error !== undefined) {
      process.exitCode = 1;
    }
  }

  let lineCount = 0;
  let pendingOutput = Promise.resolve();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const workerIndex = lineCount++ % workerCount;
    workers[workerIndex].postMessage(line);
    pendingOutput = pendingOutput.then(() => printNextResult(workerIndex));
  }
  await pendingOutput;
  await Promise.all(workers.map((worker) => worker.terminate()));
}

if (parentPort === null) {
  runCommand(transliterateLines);
} else {
  runWorker(parentPort);
}
