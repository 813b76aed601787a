import type { CqRow } from '../../domain/resultImport/cqRow';
import { parseNumber } from '../tables/cellValues';

const MIN_EXPECTED_CQ = 5;
const MAX_EXPECTED_CQ = 45;
const NO_CQ_VALUE = -1;
const NO_CQ_PATTERN =
  /^(|undetermined|undet\.?|not detected|nan|n\/?a|n\.?d\.?|no ?c[tqp]|n\. ?def\.|[-–—]+)$/i;
const UNCERTAIN_STATUS_PATTERN = /\b(early|late|uncertain)\b|^[<>?]/i;

/** Parses a Cq cell. `statusText` is the row's LightCycler status, if any. */
export function parseCq(text: string, statusText = ''): Pick<CqRow, 'cq' | 'oddValueText'> {
  const value = parseNumber(text);
  const oddStatusText = UNCERTAIN_STATUS_PATTERN.test(statusText) ? statusText : null;
  if (value === NO_CQ_VALUE || NO_CQ_PATTERN.test(text)) {
    return { cq: null, oddValueText: oddStatusText };
  }
  if (value === null || value <= 0) return { cq: null, oddValueText: text };
  const isInExpectedRange = value >= MIN_EXPECTED_CQ && value <= MAX_EXPECTED_CQ;
  return { cq: value, oddValueText: oddStatusText ?? (isInExpectedRange ? null : text) };
}
