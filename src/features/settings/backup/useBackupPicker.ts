import type { FileReference } from '../../../services/Files';
import { useServices } from '../../../services/Services';
import { useSnackbar } from '../../../ui/feedback/Snackbar';

/** Returns the function that opens the file picker. */
export function useBackupPicker(onPicked: (file: FileReference) => void): () => Promise<void> {
  const { files } = useServices();
  const showSnackbar = useSnackbar();

  async function pickBackup(): Promise<void> {
    const result = await files.pickFile();
    if (!result.ok) {
      const action = { label: 'Try again', onPress: pickBackup };
      showSnackbar({ isError: true, message: 'Couldn’t open the file', action });
    } else if (result.value) {
      onPicked(result.value);
    }
  }

  return pickBackup;
}
