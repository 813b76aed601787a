import { formatCount } from '../../domain/formatNumber';
import type { ImportPlan } from '../../domain/resultImport/planImport';
import { Banner } from '../../ui/feedback/Banner';
import { formatTruncatedList, getCountNoun, listPlannedWells } from './importText';

export function ImportNotices({ plan }: { plan: ImportPlan }) {
  const omittedRows = plan.assignments.map(({ row }) => row).filter((row) => row.isOmitted);
  const omittedPositions = [...new Set(omittedRows.map((row) => row.position))];
  const unnamedWellCount = plan.newLayout?.unnamedWellCount ?? 0;
  return (
    <>
      {plan.assignments.length === 0 && !plan.openDecisions.includes('channels') && (
        <Banner
          tone="error"
          title="Nothing to import"
          message={
            plan.newLayout
              ? 'No well in this table has a name or a value.'
              : 'None of this plate’s wells is in the file. Check the file and the plate.'
          }
        />
      )}
      {unnamedWellCount > 0 && (
        <Banner
          tone="neutral"
          title={`${formatCount(unnamedWellCount, getCountNoun(listPlannedWells(plan)))} without a sample or gene name`}
          message="The values are kept. Add the names in the plate editor after importing."
        />
      )}
      {omittedPositions.length > 0 && (
        <Banner
          tone="neutral"
          title={`${formatCount(omittedPositions.length, 'well')} omitted in the instrument software`}
          message={`${formatTruncatedList(omittedPositions)} will be imported as excluded, and can be restored in the data checks.`}
        />
      )}
    </>
  );
}
