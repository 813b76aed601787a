import Ban from 'lucide-react-native/icons/ban';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type MenuAction, MenuButton } from '../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../common/routes';
import { useItemActions } from '../common/useItemActions';
import type { RunPartProps } from './runSheet';

export function RunMenu({ calculation: { run, confirmation }, openSheet }: RunPartProps) {
  const navigation = useStackNavigation();
  const { itemActions, itemSheets } = useItemActions('rtRun', [run], {
    onDeleted: () => navigation.goBack(),
  });
  const runActions: MenuAction[] = [
    {
      label: 'Choose samples',
      icon: TestTubes,
      onPress: () => openSheet({ name: 'samples', rowType: 'rt' }),
    },
    {
      label: 'No-RT controls',
      icon: Ban,
      onPress: () => openSheet({ name: 'samples', rowType: 'noRt' }),
    },
    { label: 'Edit protocol', icon: FlaskConical, onPress: () => openSheet({ name: 'protocol' }) },
    {
      label: 'Save as template',
      icon: BookmarkPlus,
      onPress: () => openSheet({ name: 'saveTemplate' }),
    },
  ];
  if (confirmation) {
    runActions.push({
      label: 'Undo confirmation',
      icon: Undo2,
      onPress: () => openSheet({ name: 'undoConfirmation' }),
    });
  }
  return (
    <>
      <MenuButton title={run.name} actions={[...runActions, ...itemActions]} />
      {itemSheets}
    </>
  );
}
