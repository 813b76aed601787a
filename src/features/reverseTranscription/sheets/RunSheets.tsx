import { SaveTemplateSheet } from '../../common/SaveTemplateSheet';
import type { OpenSheet, RunSheet, RunSheetProps } from '../runSheet';
import { ConfirmProductSheet } from './ConfirmProductSheet';
import { KitSheet } from './KitSheet';
import { ParametersSheet } from './ParametersSheet';
import { PreDilutionSheet } from './PreDilutionSheet';
import { ProtocolSheet } from './ProtocolSheet';
import { RemedySheet } from './RemedySheet';
import { ReviewMarksSheet } from './ReviewMarksSheet';
import { RowSheet } from './RowSheet';
import { SamplesSheet } from './SamplesSheet';
import { UndoConfirmationSheet } from './UndoConfirmationSheet';

export function RunSheets({
  sheet,
  openSheet,
  ...props
}: RunSheetProps & { sheet: RunSheet; openSheet: OpenSheet }) {
  const { run, rows } = props.calculation;
  const row = 'rowId' in sheet ? rows.find(({ id }) => id === sheet.rowId) : undefined;
  switch (sheet.name) {
    case 'parameters':
      return <ParametersSheet {...props} />;
    case 'samples':
      return <SamplesSheet {...props} rowType={sheet.rowType} />;
    case 'row':
      return row && <RowSheet {...props} row={row} />;
    case 'remedy':
      return (
        row &&
        !row.result.ok && (
          <RemedySheet {...props} row={row} error={row.result.error} openSheet={openSheet} />
        )
      );
    case 'preDilution':
      return <PreDilutionSheet {...props} />;
    case 'review':
      return <ReviewMarksSheet {...props} columnId={sheet.columnId} rowId={sheet.rowId} />;
    case 'protocol':
      return <ProtocolSheet {...props} />;
    case 'kit':
      return <KitSheet {...props} />;
    case 'saveTemplate':
      return <SaveTemplateSheet type="rtTemplate" fields={run.protocol} onClose={props.onClose} />;
    case 'confirm':
      return <ConfirmProductSheet {...props} />;
    case 'undoConfirmation':
      return <UndoConfirmationSheet {...props} />;
  }
}
