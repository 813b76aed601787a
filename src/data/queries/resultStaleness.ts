import { type InputChange, listInputChanges } from '../../domain/analysis/inputDigest';
import type { RecordReader } from '../storage/recordReader';
import { getInputDigest } from './analysisInput';

/** Returns what has changed since a result was saved. An empty list means that it is current. */
export function getResultStaleness(reader: RecordReader, resultId: string): InputChange[] {
  const result = reader.getRecord('analysisResult', resultId);
  const plan = result && reader.getRecord('analysisPlan', result.planId);
  if (!result || !plan) return [];
  return listInputChanges(
    result.inputDigest,
    getInputDigest(reader, plan.experimentId, plan.settings),
  );
}
