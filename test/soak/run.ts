import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { LIFE_DAYS, soak } from './life';
import { addUp, count, describeTally, type Tally } from './tally';

const PROGRESS_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    days: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
    shard: { type: 'string' },
  },
});

function wholeNumber(name: keyof typeof values) {
  if (/^[1-9]\d*$/.test(values[name]!)) return Number(values[name]);
  console.error(`--${name} takes a whole number from 1 up, not "${values[name]}".`);
  return process.exit(2);
}

const [firstSeed, lives] = [wholeNumber('seed'), Math.ceil(wholeNumber('days') / LIFE_DAYS)];
const jobs = Math.min(wholeNumber('jobs'), lives);

async function runShard(shard: number) {
  const tally: Tally = {};
  for (let life = shard; life < lives; life += jobs) {
    await soak(firstSeed + life, tally).catch(({ message }) => {
      console.error(`${message}\n`);
      count(tally, 'Failed', 'seeds');
    });
    if ((life + 1) % PROGRESS_INTERVAL === 0) console.log(`Finished seed ${firstSeed + life}.`);
  }
  process.send!(tally);
}

async function tallyOf(shard: number): Promise<Tally> {
  const child = fork(process.argv[1], [...process.argv.slice(2), `--shard=${shard}`]);
  let tally: Tally = { Failed: { 'shards that crashed': 1 } };
  child.on('message', (message: Tally) => (tally = message));
  await once(child, 'close');
  return tally;
}

async function runAll() {
  console.log(`Seeds ${firstSeed} to ${firstSeed + lives - 1}, ${LIFE_DAYS} days each, ${jobs} at a time.\n`);
  const total = addUp(await Promise.all(Array.from({ length: jobs }, (_, shard) => tallyOf(shard))));
  console.log(`${describeTally(total)}\n\n${total.Failed ? 'The soak failed.' : 'The soak passed.'}`);
  process.exitCode = total.Failed ? 1 : 0;
}

void (values.shard ? runShard(Number(values.shard)) : runAll());
