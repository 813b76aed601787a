import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { OVERWRITTEN_EDIT_RETENTION_MS } from '../../../data/sync/overwrittenEditRows';
import { listOverwrittenEdits, type OverwrittenEdit } from '../../../data/sync/overwrittenEdits';
import { MS_PER_DAY } from '../../../domain/dates';
import { formatCount } from '../../../domain/formatNumber';
import { useServices } from '../../../services/Services';
import { CardListItem } from '../../../ui/content/CardListItem';
import { VirtualList } from '../../../ui/content/VirtualList';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { QueryScreen } from '../../common/QueryScreen';
import { RecordNameRow } from '../RecordNameRow';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { OverwrittenEditSheet } from './OverwrittenEditSheet';

const TITLE = 'Overwritten edits';

function EditRow({ edit, onPress }: { edit: OverwrittenEdit; onPress: () => void }) {
  const { clock } = useServices();
  const remainingMs = edit.overwrittenAt + OVERWRITTEN_EDIT_RETENTION_MS - clock.getTimeMs();
  const remainingText = `${formatCount(Math.ceil(remainingMs / MS_PER_DAY), 'day')} left`;
  return (
    <RecordNameRow type={edit.type} name={edit.itemName} detail={remainingText} onPress={onPress} />
  );
}

function EditList({ edits }: { edits: OverwrittenEdit[] }) {
  const [openEditId, setOpenEditId] = useState<number | null>(null);
  const openEdit = edits.find(({ editId }) => editId === openEditId);
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle="Kept for 30 days" />}>
      {edits.length === 0 ? (
        <EmptyState
          icon={History}
          title="No overwritten edits"
          message="When sync or a backup replaces one of your edits, you can restore it here."
        />
      ) : (
        <VirtualList
          data={edits}
          extraData={edits}
          contentContainerStyle={{ padding: SIZE.screenMargin, paddingTop: SPACING.xs }}
          keyExtractor={({ editId }) => String(editId)}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === edits.length - 1}>
              <EditRow edit={item} onPress={() => setOpenEditId(item.editId)} />
            </CardListItem>
          )}
        />
      )}
      {openEdit && <OverwrittenEditSheet edit={openEdit} onClose={() => setOpenEditId(null)} />}
    </Screen>
  );
}

export function OverwrittenEditsScreen() {
  const query = useDatabaseQuery(listOverwrittenEdits);
  return (
    <QueryScreen query={query} title={TITLE}>
      {(edits) => <EditList edits={edits} />}
    </QueryScreen>
  );
}
