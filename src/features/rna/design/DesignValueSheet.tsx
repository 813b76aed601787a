import type { RnaSample } from '../../../data/records/rnaRecords';
import { formatCount } from '../../../domain/formatNumber';
import { listDistinctNames } from '../../../domain/names';
import {
  applyDesignValue,
  type DesignColumn,
  type DesignValue,
  getDesignText,
  listDesignLevels,
} from '../../../domain/rna/designColumns';
import { listDesignSuggestions } from '../../../domain/rna/designSuggestions';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { formatAbridgedList, SOURCE_HINT } from '../designText';

type DesignValueSheetProps = {
  column: DesignColumn;
  /** The samples that receive a value. */
  samples: readonly RnaSample[];
  experimentSamples: readonly RnaSample[];
  /** `values` has one value for each of `samples`. */
  onChoose: (values: readonly DesignValue[]) => void;
  onAddTimePoint: () => void;
  onClose: () => void;
};

type Choice = { label: string; description?: string; onPress?: () => void };

const SUGGESTION_LABELS = {
  fromNames: 'From the sample names',
  matchedSources: 'Same donors in every condition',
};

function listSuggestedChoices({ column, samples, onChoose }: DesignValueSheetProps): Choice[] {
  const suggestions = listDesignSuggestions(samples, column);
  if (column.kind === 'source' && suggestions.length === 0) {
    const description = 'Needs several groups or time points with matching replicates';
    return [{ label: SUGGESTION_LABELS.matchedSources, description }];
  }
  return suggestions.map(({ kind, values }) => {
    const texts = samples.map((sample, index) =>
      getDesignText(applyDesignValue(sample, column, values[index] ?? null), column),
    );
    return {
      label: SUGGESTION_LABELS[kind],
      description: formatAbridgedList(listDistinctNames(texts)),
      onPress: () => onChoose(values),
    };
  });
}

/** Offers values read from the names, the values in use and a new value. */
export function DesignValueSheet(props: DesignValueSheetProps) {
  const { column, samples, experimentSamples, onChoose, onAddTimePoint, onClose } = props;
  const assignCommonValue = (value: DesignValue) => onChoose(samples.map(() => value));
  const choices: Choice[] = [
    ...listSuggestedChoices(props),
    ...listDesignLevels(experimentSamples, column).map(({ text, value }) => ({
      label: text,
      onPress: () => assignCommonValue(value),
    })),
    ...(column.kind === 'time' ? [{ label: 'New time point…', onPress: onAddTimePoint }] : []),
    { label: 'Not set', onPress: () => assignCommonValue(null) },
  ];
  return (
    <OptionSheet
      title={`${column.name} of ${formatCount(samples.length, 'sample')}`}
      subtitle={column.kind === 'source' && SOURCE_HINT}
      options={choices.map((choice, index) => ({
        ...choice,
        value: index,
        isDisabled: !choice.onPress,
      }))}
      value={null}
      onChange={(index) => choices[index]?.onPress?.()}
      onCreate={column.kind === 'time' ? undefined : assignCommonValue}
      onClose={onClose}
    />
  );
}
