import { useCatalogQuery, useQuery } from '../../../data/hooks';
import { getImportedPlate, getImportValues } from '../../../data/queries/importDetails';
import type { ListEntry } from '../../../data/queries/listEntries';
import type { ResultImport } from '../../../data/records/importRecords';
import { formatDate } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { ImportThumbnail } from '../../common/ImportThumbnail';
import { ManagedRow, useThumbnailWidth } from '../../common/managedList/ManagedRow';
import { listImportBadges } from '../importBadges';

export function RecordRow({ entry }: { entry: ListEntry<ResultImport> }) {
  const { clock } = useServices();
  const thumbnailWidth = useThumbnailWidth();
  const plate = useCatalogQuery(getImportedPlate, entry.item.plateId);
  const query = useQuery(getImportValues, entry.id);
  const checks = query.status === 'ready' ? query.value?.checks : null;
  if (!plate) return null;
  return (
    <ManagedRow
      title={entry.name}
      subtitle={`${plate.plateName} · ${plate.experimentName}`}
      badges={listImportBadges(plate.activeImportId !== entry.id, checks?.openFlags.length ?? 0)}
      detail={formatDate(entry.date, clock.getTimeMs())}
      thumbnail={<ImportThumbnail importId={entry.id} width={thumbnailWidth} />}
    />
  );
}
