import { useState } from 'react';
import type { ImportDetails } from '../../../data/queries/importDetails';
import type { WellFlag } from '../../../domain/dataChecks/findWellFlags';
import { listReplicates } from '../../../domain/dataChecks/replicateSets';
import type { Well } from '../../../domain/plates/well';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { FieldError } from '../../../ui/fields/FieldError';
import { Row } from '../../../ui/layout/Row';
import { DiscardChangesSheet } from '../../../ui/sheets/ConfirmSheet';
import { Sheet, type SheetProps } from '../../../ui/sheets/Sheet';
import { formatReviewError } from './formatReviewError';
import { ReasonFields } from './ReasonFields';
import { useWellActions } from './useWellActions';
import { WellFindings } from './WellFindings';
import { WellName } from './WellText';

export type WellKey = Pick<Well, 'position' | 'geneName'>;
type MeasurementProps = {
  details: ImportDetails;
  measurement: WellMeasurement;
  onClose: () => void;
};

function getFindings({ details, measurement }: MeasurementProps) {
  const listFindings = (flags: readonly WellFlag[]) =>
    flags.filter((flag) => flag.measurement === measurement).map(({ finding }) => finding);
  return {
    openFindings: listFindings(details.checks.openFlags),
    keptFindings: listFindings(details.checks.keptFlags),
  };
}

function MeasurementSheet(props: MeasurementProps & Pick<SheetProps, 'footer' | 'children'>) {
  const { details, measurement, onClose, footer, children } = props;
  const replicates = listReplicates(details.checks.measurements, measurement);
  const subtitle = (
    <>
      <WellName well={measurement.well} samplesById={details.samplesById} />
      {replicates.length > 1 &&
        ` · replicate ${replicates.indexOf(measurement) + 1} of ${replicates.length}`}
    </>
  );
  return (
    <Sheet
      title={`Well ${measurement.well.position}`}
      subtitle={subtitle}
      onClose={onClose}
      footer={footer}
    >
      <WellFindings details={details} measurement={measurement} {...getFindings(props)} />
      {children}
    </Sheet>
  );
}

function WellButtons({
  actions,
  ...props
}: MeasurementProps & { actions: ReturnType<typeof useWellActions> }) {
  if (props.measurement.exclusionReason !== null) {
    return <Button label="Restore well" onPress={actions.restoreWell} />;
  }
  const { openFindings, keptFindings } = getFindings(props);
  const isFlagged = openFindings.length > 0;
  return (
    <Row align="stretch">
      {isFlagged && <Button flex={3} variant="secondary" label="Keep" onPress={actions.keepWell} />}
      {!isFlagged && keptFindings.length > 0 && (
        <Button flex={3} variant="secondary" label="Flag again" onPress={actions.reopenFlags} />
      )}
      <Button flex={5} label="Exclude well" onPress={actions.excludeWell} />
    </Row>
  );
}

function EditableWellSheet({ rowIndex, ...props }: MeasurementProps & { rowIndex: number }) {
  const { details, measurement, onClose } = props;
  const actions = useWellActions(details.resultImport.id, rowIndex, onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const footer = (
    <>
      {actions.reasonError && <FieldError message={formatReviewError(actions.reasonError)} />}
      {actions.saveError && (
        <Banner
          tone="error"
          title="Couldn’t save"
          message={`${formatReviewError(actions.saveError)} Nothing was changed.`}
        />
      )}
      <WellButtons {...props} actions={actions} />
    </>
  );
  return (
    <>
      <MeasurementSheet
        {...props}
        footer={footer}
        onClose={actions.hasTypedNote ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {measurement.exclusionReason === null && <ReasonFields control={actions.control} />}
      </MeasurementSheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

/** Read-only for a replaced import and for a well that is absent from the file. */
export function WellSheet({
  well,
  ...props
}: Omit<MeasurementProps, 'measurement'> & { well: WellKey }) {
  const measurement = props.details.checks.measurements.find(
    ({ well: { position, geneName } }) => position === well.position && geneName === well.geneName,
  );
  if (!measurement) return null;
  if (measurement.rowIndex === null || props.details.replacement) {
    return <MeasurementSheet {...props} measurement={measurement} />;
  }
  return <EditableWellSheet {...props} measurement={measurement} rowIndex={measurement.rowIndex} />;
}
