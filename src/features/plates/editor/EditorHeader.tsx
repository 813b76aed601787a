import Redo2 from 'lucide-react-native/icons/redo-2';
import Scaling from 'lucide-react-native/icons/scaling';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { PlateDetail } from '../../../data/queries/plates';
import { isPositionInFormat } from '../../../domain/plates/positions';
import { formatWellUsage } from '../../../domain/plates/wellText';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { type MenuAction, MenuButton, MenuSheet } from '../../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../../common/routes';
import { useItemActions } from '../../common/useItemActions';
import type { LayoutHistory } from './useLayoutHistory';
import { usePlateExportActions } from './usePlateExportActions';
import { useNextStepLinks, usePlateLinks } from './usePlateLinks';

type EditorHeaderProps = { detail: PlateDetail; history: LayoutHistory };

function createFormatAction({ detail, history }: EditorHeaderProps): MenuAction {
  const { wells } = detail.layout;
  const format = detail.layout.format === 96 ? 384 : 96;
  const isDisabled = ![...wells, ...detail.cqRows].every(({ position }) =>
    isPositionInFormat(position, format),
  );
  return {
    label: `Change to ${format} wells`,
    description: isDisabled ? 'Wells outside A01–H12 are in use' : undefined,
    icon: Scaling,
    isDisabled,
    onPress: () => history.applyChange({ layout: { format, wells } }),
  };
}

function PlateMenu(props: EditorHeaderProps) {
  const { detail } = props;
  const navigation = useStackNavigation();
  const links = usePlateLinks(detail);
  const exportActions = usePlateExportActions(detail);
  const [isExporting, setIsExporting] = useState(false);
  const { itemActions, itemSheets } = useItemActions('plate', [detail.plate], {
    onDeleted: () => navigation.goBack(),
  });
  const actions = [
    links.autoLayout,
    links.importLayout,
    links.importResults,
    {
      label: 'Export',
      icon: Share,
      isDisabled: detail.layout.wells.length === 0,
      onPress: () => setIsExporting(true),
    },
    createFormatAction(props),
    ...itemActions,
  ];
  return (
    <>
      <MenuButton title={detail.plate.name} subtitle={detail.experiment.name} actions={actions} />
      {isExporting && (
        <MenuSheet title="Export" actions={exportActions} onClose={() => setIsExporting(false)} />
      )}
      {itemSheets}
    </>
  );
}

export function EditorHeader(props: EditorHeaderProps) {
  const { detail, history } = props;
  const pane = usePane();
  const isWide = pane.isTablet && pane.isWide;
  const { primaryLink, secondaryLink } = useNextStepLinks(detail);
  const usageText = formatWellUsage(detail.layout);
  const actions = (
    <Row gap={isWide ? undefined : 0}>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo change"
        isDisabled={!history.canUndo}
        onPress={history.undoChange}
      />
      <IconButton
        icon={Redo2}
        accessibilityLabel="Redo change"
        isDisabled={!history.canRedo}
        onPress={history.redoChange}
      />
      {isWide && (
        <>
          <Button {...secondaryLink} variant="secondary" isCompact />
          <Button {...primaryLink} variant="tonal" isCompact />
        </>
      )}
      <PlateMenu {...props} />
    </Row>
  );
  return (
    <ScreenHeader
      title={detail.plate.name}
      subtitle={isWide ? `${usageText} · ${detail.experiment.name}` : usageText}
      actions={actions}
      hasWideActions
    />
  );
}
