import { readResultFile } from '../../src/formats/results/readResultFile';
import { writeLines } from './simulatedExports';

export async function readLines(lines) {
  return (await readResultFile(writeLines(lines))).value;
}

export async function readField(lines, field) {
  return (await readLines(lines)).rows.map((row) => row[field]);
}
