import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { type RunParameters, updateRunParameters } from '../../../data/commands/rtRuns';
import { useLocalValue, useRepository } from '../../../data/hooks';
import { formatFieldText } from '../../../domain/formatNumber';
import {
  findCommonPortions,
  type PortionsError,
} from '../../../domain/reverseTranscription/portions';
import type { RtProtocol } from '../../../domain/reverseTranscription/rtProtocol';
import { formatLossPercent, readFieldNumber, readLossFactor } from '../../common/numberRules';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { formatRnaInputText, readRnaInputNg } from '../fields/fieldRules';
import { formatPortionsError } from '../rowText';
import type { RunSheetProps } from '../runSheet';

export function useParametersForm({ calculation: { run, rows }, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { massUnit } = useLocalValue('units');
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const [chosenProtocol, setProtocol] = useState<RtProtocol | null>(null);
  const portions = findCommonPortions(rows);
  const form = useForm({
    defaultValues: {
      rnaInputText: formatRnaInputText(run.rnaInputNg, massUnit),
      lossPercentText: formatLossPercent(run.lossFactor),
      hasCommonPortions: portions !== 'mixed',
      portionsText: formatFieldText(portions === 'mixed' ? 1 : portions),
      allowsFractionalPortions: rows.every((row) => row.allowsFractionalPortions),
    },
  });
  const { dirtyFields, isDirty } = form.formState;

  // Only edited fields are saved, so that an edit that synced meanwhile is not overwritten.
  const submitForm = form.handleSubmit((values) => {
    const parameters: RunParameters = {};
    if (chosenProtocol) parameters.protocol = chosenProtocol;
    if (dirtyFields.rnaInputText)
      parameters.rnaInputNg = readRnaInputNg(values.rnaInputText, massUnit);
    if (dirtyFields.lossPercentText) parameters.lossFactor = readLossFactor(values.lossPercentText);
    if (dirtyFields.allowsFractionalPortions)
      parameters.allowsFractionalPortions = values.allowsFractionalPortions;
    if (values.hasCommonPortions && (dirtyFields.portionsText || dirtyFields.hasCommonPortions)) {
      parameters.portions = readFieldNumber(values.portionsText);
    }
    return closeAfterSave<PortionsError>(
      updateRunParameters(repository, run.id, parameters),
      (error) => form.setError('portionsText', { message: formatPortionsError(error) }),
    );
  });

  return {
    control: form.control,
    protocol: chosenProtocol ?? run.protocol,
    hasMixedPortions: portions === 'mixed',
    isDirty: isDirty || chosenProtocol !== null,
    saveError,
    setProtocol,
    submitForm,
  };
}
