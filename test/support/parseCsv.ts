import Papa from 'papaparse';

/** Returns one object per row of `bytes`, keyed by header, with numbers converted. */
export function parseCsv(bytes) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse(Buffer.from(bytes).toString(), options).data;
}
