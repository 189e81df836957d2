import fc from 'fast-check';
import { z } from 'zod';
import { listCoveredConditions, COVERAGE_CONDITIONS } from './coverage';
import { INVARIANTS } from './invariants';
import { runSequence } from './runSequence';
import { sequenceArbitrary } from './sequence';

const environmentSchema = z.object({
  SEQUENCE_COUNT: z.coerce.number().int().positive().default(1000),
  SEED: z.coerce.number().int().default(Date.now()),
});

/** Checks every invariant on each of SEQUENCE_COUNT sequences, and prints what they reached. */
async function runFaultTests(): Promise<void> {
  const { SEQUENCE_COUNT: sequenceCount, SEED: seed } = environmentSchema.parse(
    process.env,
  );
  const countsByCondition = Object.fromEntries(
    Object.keys(COVERAGE_CONDITIONS).map(condition => [condition, 0]),
  );
  let stepCount = 0;
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async sequence => {
      const trace = await runSequence(sequence);
      Object.values(INVARIANTS).forEach(checkTrace => checkTrace(trace));
      stepCount += trace.records.length;
      for (const condition of listCoveredConditions(trace)) {
        countsByCondition[condition] += 1;
      }
    }),
    { numRuns: sequenceCount, seed },
  );
  console.log(
    `Every invariant holds in ${sequenceCount} sequences (${stepCount} steps, seed ${seed}).`,
  );
  console.log('Sequences that reach each condition:');
  for (const [condition, count] of Object.entries(countsByCondition)) {
    console.log(`${String(count).padStart(8)}  ${condition}`);
  }
}

runFaultTests().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
