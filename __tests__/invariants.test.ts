import fc from 'fast-check';
import {
  listCoveredConditions,
  COVERAGE_CONDITIONS,
} from '../dev/faults/coverage';
import { INVARIANTS } from '../dev/faults/invariants';
import type { Trace } from '../dev/faults/observation';
import { runSequence } from '../dev/faults/runSequence';
import { sequenceArbitrary, type Sequence } from '../dev/faults/sequence';

// `npm run test:faults` checks any number of sequences, with other seeds.
const RUN_PARAMETERS = { seed: 1, numRuns: 300 };

// Every test generates the same sequences, so each one runs once.
const tracesBySequence = new Map<string, Trace>();

async function getTrace(sequence: Sequence): Promise<Trace> {
  const key = JSON.stringify(sequence);
  const trace = tracesBySequence.get(key) ?? (await runSequence(sequence));
  tracesBySequence.set(key, trace);
  return trace;
}

it.each(Object.entries(INVARIANTS))('%s', (_, checkTrace) =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, async sequence =>
      checkTrace(await getTrace(sequence)),
    ),
    RUN_PARAMETERS,
  ),
);

it('the sequences reach every condition that the invariants concern', async () => {
  const coveredConditions: string[] = [];
  for (const sequence of fc.sample(sequenceArbitrary, RUN_PARAMETERS)) {
    coveredConditions.push(...listCoveredConditions(await getTrace(sequence)));
  }
  expect(new Set(coveredConditions)).toEqual(
    new Set(Object.keys(COVERAGE_CONDITIONS)),
  );
});
