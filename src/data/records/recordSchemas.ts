import { z } from 'zod';
import { memoize } from '../../domain/memoize';
import {
  analysisPlanSchema,
  analysisResultContentSchema,
  analysisResultSchema,
} from './analysisRecords';
import { chartSettingsSchema } from './chartRecords';
import { experimentDesignSchema, experimentSchema } from './experimentRecords';
import {
  checkSettingsSchema,
  cqTableSchema,
  flagReviewSchema,
  resultImportSchema,
  wellExclusionSchema,
} from './importRecords';
import { listOrderSchema, trashEntrySchema } from './listRecords';
import {
  pipettingMarkSchema,
  plateLayoutSchema,
  plateRecipeSchema,
  plateSchema,
  platingSchema,
} from './plateRecords';
import { rnaBatchSchema, rnaSampleSchema } from './rnaRecords';
import { mixCellMarkSchema, rtConfirmationSchema, rtRowSchema, rtRunSchema } from './rtRecords';
import { primerTemplateSchema, qpcrTemplateSchema, rtTemplateSchema } from './templateRecords';

/** Each entry is a function, so that a schema is built when its type is first written. */
export const RECORD_SCHEMAS = {
  analysisPlan: () => analysisPlanSchema,
  analysisResult: () => analysisResultSchema,
  analysisResultContent: () => analysisResultContentSchema,
  chartSettings: () => chartSettingsSchema,
  checkSettings: () => checkSettingsSchema,
  cqTable: () => cqTableSchema,
  experiment: () => experimentSchema,
  experimentDesign: () => experimentDesignSchema,
  flagReview: () => flagReviewSchema,
  listOrder: () => listOrderSchema,
  mixCellMark: () => mixCellMarkSchema,
  pipettingMark: () => pipettingMarkSchema,
  plate: () => plateSchema,
  plateLayout: () => plateLayoutSchema,
  plateRecipe: () => plateRecipeSchema,
  plating: () => platingSchema,
  primerTemplate: () => primerTemplateSchema,
  qpcrTemplate: () => qpcrTemplateSchema,
  resultImport: () => resultImportSchema,
  rnaBatch: () => rnaBatchSchema,
  rnaSample: () => rnaSampleSchema,
  rtConfirmation: () => rtConfirmationSchema,
  rtRow: () => rtRowSchema,
  rtRun: () => rtRunSchema,
  rtTemplate: () => rtTemplateSchema,
  trashEntry: () => trashEntrySchema,
  wellExclusion: () => wellExclusionSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
type RecordsByType = { [Type in RecordType]: z.infer<ReturnType<(typeof RECORD_SCHEMAS)[Type]>> };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** A compiled schema validates a plate or a result several times as fast. */
export const getCompiledSchema = memoize((type: RecordType) => z.compile(RECORD_SCHEMAS[type]()));
