import { useMemo, useState } from 'react';
import type { BatchDetail } from '../../../data/queries/batches';
import { suggestGroupNames } from '../../../domain/resultImport/suggestGroupNames';
import {
  type ImportRules,
  planConcentrationImport,
  type RowChoice,
} from '../../../domain/rna/planConcentrationImport';
import { getDefaultRepeatRule, type Reading } from '../../../domain/rna/readings';

export type ImportPlan = ReturnType<typeof useImportPlan>;

function isSameSample(first: RowChoice, second: RowChoice): boolean {
  return first.kind === 'update' && second.kind === 'update' && first.sampleId === second.sampleId;
}

/** Holds the user's choices in the preview and derives what each row will do. */
export function useImportPlan(
  { batch, experimentSamples }: BatchDetail,
  readings: readonly Reading[],
) {
  const [choicesByRowNumber, setChoicesByRowNumber] = useState(new Map<number, RowChoice>());
  const [isGroupingByName, setIsGroupingByName] = useState(true);
  const [rules, setRules] = useState<ImportRules>(() => ({
    repeatRule: getDefaultRepeatRule(readings),
    isCaseIgnored: false,
    otherBatchRule: 'skip',
    canReplaceValues: false,
  }));
  const batchId = batch.id;
  const rows = useMemo(
    () =>
      planConcentrationImport({ readings, batchId, experimentSamples, rules, choicesByRowNumber }),
    [readings, batchId, experimentSamples, rules, choicesByRowNumber],
  );
  const groupNamesBySampleName = suggestGroupNames(
    rows.flatMap(({ action, reading }) =>
      action.kind === 'create' ? (reading.sampleName ?? []) : [],
    ),
  );

  function changeRules(changes: Partial<ImportRules>): void {
    setRules({ ...rules, ...changes });
  }

  /** Choosing a sample for one row withdraws the choice of that sample for any other row. */
  function setRowChoice(rowNumber: number, choice: RowChoice): void {
    const otherChoices = [...choicesByRowNumber].filter(
      ([, other]) => !isSameSample(other, choice),
    );
    setChoicesByRowNumber(new Map(otherChoices).set(rowNumber, choice));
  }

  return {
    readings,
    rows,
    rules,
    changeRules,
    setRowChoice,
    hasRowChoices: choicesByRowNumber.size > 0,
    groupNamesBySampleName,
    isGroupingByName,
    setIsGroupingByName,
  };
}
