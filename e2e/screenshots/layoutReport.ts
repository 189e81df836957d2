import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { KeypadMeasurement } from './measureKeypad';

export const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

/** What capture.spec.ts measures in one area, for layout.spec.ts to check. */
export interface LayoutReport {
  clippedTexts: string[];
  keypads: (KeypadMeasurement & { label: string; size: string })[];
}

function getReportPath(area: string): string {
  return join(OUTPUT_DIRECTORY, area, 'layout.json');
}

export function writeLayoutReport(area: string, report: LayoutReport): void {
  writeFileSync(getReportPath(area), JSON.stringify(report, null, 2));
}

export function readLayoutReport(area: string): LayoutReport {
  return JSON.parse(readFileSync(getReportPath(area), 'utf8'));
}
