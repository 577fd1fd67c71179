/// <reference types="node" />
// Runs the app's own trip engine and heading filter over JSON lines. See docs/tap.md.
import { createInterface } from 'node:readline';

import { modeSchema, pointSchema } from '@thataway/contract';
import { z } from 'zod';

import { replayHeadings, replayTrip } from './replayJobs';

// Loose on purpose: judging a bad fix is the engine's job.
const maybe = z.number().nullish();
const tripJobSchema = z.object({
  mode: modeSchema,
  destination: pointSchema,
  fixes: z.array(z.object({ t: z.number(), lat: z.number(), lon: z.number(), accuracyM: maybe })),
});
const headingJobSchema = z.object({
  headings: z.array(z.object({ t: z.number(), deg: z.number() })),
  frames: z.array(z.number()),
});

function answer(line: string): object {
  const job = z.looseObject({}).parse(JSON.parse(line));
  return 'headings' in job
    ? replayHeadings(headingJobSchema.parse(job))
    : replayTrip(tripJobSchema.parse(job));
}

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', (line) => {
  lineNumber++;
  if (!line.trim()) return;
  try {
    console.log(JSON.stringify(answer(line)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON.';
    // Still one answer a line, so that the answers after it stay beside their jobs.
    console.log(JSON.stringify({ error: reason }));
    console.error(`Line ${lineNumber} is not a job. ${reason}`);
    process.exitCode = 1;
  }
});
