import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useCatalogQuery, useLocalValue } from '../../data/hooks';
import { listTrashEntries } from '../../data/queries/trash';
import { listOverwrittenEdits } from '../../data/sync/overwrittenEdits';
import { formatRelativeDate } from '../../domain/dates';
import { useServices } from '../../services/Services';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SIZE } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { BackupSheet } from './backup/BackupSheet';
import { useBackupPicker } from './backup/useBackupPicker';
import { useDatabaseQuery } from './useDatabaseQuery';

export function DataSection() {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const lastBackupAt = useLocalValue('lastBackupAt');
  const trashItemCount = useCatalogQuery(listTrashEntries).length;
  const edits = useDatabaseQuery(listOverwrittenEdits);
  const editCount = edits.status === 'ready' ? edits.value.length : 0;
  const pickBackup = useBackupPicker((file) => navigation.navigate('RestoreBackup', { file }));
  const [isBackingUp, setIsBackingUp] = useState(false);
  return (
    <>
      <ListSection leadingWidth={SIZE.icon}>
        <ListRow
          icon={Download}
          title="Back up to a file"
          value={
            lastBackupAt === null ? 'Never' : formatRelativeDate(lastBackupAt, clock.getTimeMs())
          }
          onPress={() => setIsBackingUp(true)}
        />
        <ListRow icon={ArchiveRestore} title="Restore from a backup" onPress={pickBackup} />
        {editCount > 0 && (
          <ListRow
            icon={History}
            title="Overwritten edits"
            value={editCount}
            onPress={() => navigation.navigate('OverwrittenEdits')}
          />
        )}
        <ListRow
          icon={Trash2}
          title="Trash"
          value={trashItemCount === 0 ? 'Empty' : trashItemCount}
          onPress={() => navigation.navigate('Trash')}
        />
      </ListSection>
      {isBackingUp && <BackupSheet onClose={() => setIsBackingUp(false)} />}
    </>
  );
}
