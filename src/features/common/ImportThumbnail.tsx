import { useQuery } from '../../data/hooks';
import { getImportValues } from '../../data/queries/importDetails';
import { CqThumbnail } from '../../ui/heatmap/CqThumbnail';

/** The Cq heatmap of one import. It shows an empty plate while the values load. */
export function ImportThumbnail({ importId, width }: { importId: string; width?: number }) {
  const query = useQuery(getImportValues, importId);
  const values = query.status === 'ready' ? query.value : null;
  return (
    <CqThumbnail format={values?.layout.format ?? 96} rows={values?.rows ?? []} width={width} />
  );
}
