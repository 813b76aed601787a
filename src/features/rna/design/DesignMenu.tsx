import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { addFactor, removeFactor, renameFactor } from '../../../data/commands/design';
import { useRepository } from '../../../data/hooks';
import type { DesignTable } from '../../../data/queries/designTable';
import { IconButton } from '../../../ui/controls/IconButton';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { type MenuAction, MenuButton } from '../../../ui/sheets/MenuSheet';
import { NameSheet } from '../../common/NameSheet';
import { useStackNavigation } from '../../common/routes';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';

type DesignMenuProps = { table: DesignTable; onFactorSaved: (name: string) => void };

export function DesignMenu({ table, onFactorSaved }: DesignMenuProps) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const showSaveFailure = useSaveFailureSnackbar();
  const [isAddingFactor, setIsAddingFactor] = useState(false);
  const [factorToRename, setFactorToRename] = useState<string | null>(null);
  const [factorToRemove, setFactorToRemove] = useState<string | null>(null);
  const experimentId = table.experiment.id;
  const canOrderGroups = table.groupNames.length > 1;

  async function confirmRemoval(name: string): Promise<void> {
    const result = await removeFactor(repository, experimentId, name);
    setFactorToRemove(null);
    if (!result.ok) showSaveFailure(result.error);
  }

  const orderAction: MenuAction = {
    label: 'Order the groups',
    description: canOrderGroups ? 'For plate layouts and charts' : 'Needs at least two groups',
    icon: ArrowDownUp,
    isDisabled: !canOrderGroups,
    onPress: () => navigation.navigate('GroupOrder', { experimentId }),
  };
  const factorActions = table.factorNames.flatMap((name): MenuAction[] => [
    { label: `Rename ${name}`, icon: Pencil, onPress: () => setFactorToRename(name) },
    {
      label: `Remove ${name}`,
      icon: Trash,
      isDestructive: true,
      onPress: () => setFactorToRemove(name),
    },
  ]);
  return (
    <>
      <IconButton
        icon={Plus}
        accessibilityLabel="New factor"
        onPress={() => setIsAddingFactor(true)}
      />
      <MenuButton title="Design" actions={[orderAction, ...factorActions]} />
      {isAddingFactor && (
        <NameSheet
          title="New factor"
          placeholder="For example: Genotype"
          submitLabel="Add factor"
          saveName={(name) => addFactor(repository, experimentId, name)}
          onSaved={onFactorSaved}
          onClose={() => setIsAddingFactor(false)}
        />
      )}
      {factorToRename !== null && (
        <NameSheet
          title="Rename factor"
          submitLabel="Save"
          initialName={factorToRename}
          saveName={(name) => renameFactor(repository, experimentId, factorToRename, name)}
          onSaved={onFactorSaved}
          onClose={() => setFactorToRename(null)}
        />
      )}
      {factorToRemove !== null && (
        <ConfirmSheet
          title={`Remove ${factorToRemove}?`}
          message="Its values are removed from every sample. Saved results keep theirs."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => confirmRemoval(factorToRemove)}
          onClose={() => setFactorToRemove(null)}
        />
      )}
    </>
  );
}
