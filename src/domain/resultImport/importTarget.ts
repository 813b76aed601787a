import type { CalendarDate } from '../dates';
import type { PlateFormat } from '../plates/positions';
import type { Well } from '../plates/well';
import type { PlateSamplesById } from '../plates/wellText';
import type { WellMeasurement } from './joinWellMeasurements';

/** `null` stands for an experiment or plate that the import creates. */
export type ImportDestination = { experimentId: string | null; plateId: string | null };

/** The stored data that an import is matched against. */
export type ImportTarget = {
  experiment: { id: string; name: string } | null;
  plate: { id: string; name: string; format: PlateFormat } | null;
  /** If empty, the import builds the layout from the file. */
  wells: readonly Well[];
  samplesById: PlateSamplesById;
  /** Known from the experiment's plates and from primer templates. */
  isReferenceByGeneKey: ReadonlyMap<string, boolean>;
  activeImport: { runDate: CalendarDate; measurements: WellMeasurement[] } | null;
};
