import { useState } from 'react';
import { formatCount } from '../../../domain/formatNumber';
import { listDistinctNames } from '../../../domain/names';
import type { ImportRules } from '../../../domain/rna/planConcentrationImport';
import { hasCaseVariants, listRepeats, type RepeatRule } from '../../../domain/rna/readings';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { type Option, OptionSheet } from '../../../ui/sheets/OptionSheet';
import type { RnaSample } from '../../../data/records/rnaRecords';
import { formatAbridgedList } from '../designText';
import { NamePickerRow } from '../NamePickerRow';
import type { ImportPlan } from './useImportPlan';

type RuleRowProps<Rule> = {
  title: string;
  options: readonly Option<Rule>[];
  value: Rule;
  onChange: (value: Rule) => void;
};

const REPEAT_OPTIONS: Option<RepeatRule>[] = [
  { value: 'last', label: 'Last reading', description: 'The tube was measured again.' },
  { value: 'mean', label: 'Mean', description: 'The tube was measured in replicate.' },
  { value: 'separate', label: 'Separate samples', description: 'Different tubes share a name.' },
  { value: 'skip', label: 'Leave out', description: 'Then tap the readings that you want.' },
];

const OTHER_BATCH_OPTIONS: Option<ImportRules['otherBatchRule']>[] = [
  { value: 'update', label: 'Fill in there', description: 'These are the same tubes.' },
  { value: 'create', label: 'Add here', description: 'New tubes. Their names get a number.' },
  { value: 'skip', label: 'Leave out' },
];

function RuleRow<Rule>(props: RuleRowProps<Rule>) {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={options.find((option) => option.value === value)?.label}
        valueColor={value === 'skip' ? 'warning' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Shows only the choices that apply to this table. */
export function ImportOptions({
  plan,
  samples,
}: {
  plan: ImportPlan;
  samples: readonly RnaSample[];
}) {
  const { readings, rows, rules, changeRules } = plan;
  const repeatCount = listRepeats(readings, rules.isCaseIgnored).length;
  const otherBatchCount = rows.filter((row) => row.isInOtherBatch).length;
  const actionKinds = rows.map((row) => row.action.kind);
  const measuredCount = actionKinds.filter((kind) => kind === 'replace' || kind === 'keep').length;
  const groupNames = listDistinctNames(plan.groupNamesBySampleName.values());
  return (
    <ListSection>
      {measuredCount > 0 && (
        <SwitchRow
          title="Replace earlier values"
          subtitle={`${formatCount(measuredCount, 'sample')} already measured`}
          value={rules.canReplaceValues}
          onChange={(canReplaceValues) => changeRules({ canReplaceValues })}
        />
      )}
      {hasCaseVariants(readings) && (
        <SwitchRow
          title="Merge upper and lower case"
          subtitle="Some names differ only by case, like A and a"
          value={rules.isCaseIgnored}
          onChange={(isCaseIgnored) => changeRules({ isCaseIgnored })}
        />
      )}
      {repeatCount > 0 && (
        <RuleRow
          title={formatCount(repeatCount, 'repeated name')}
          options={REPEAT_OPTIONS}
          value={rules.repeatRule}
          onChange={(repeatRule) => changeRules({ repeatRule })}
        />
      )}
      {otherBatchCount > 0 && (
        <RuleRow
          title={`${otherBatchCount} in another batch`}
          options={OTHER_BATCH_OPTIONS}
          value={rules.otherBatchRule}
          onChange={(otherBatchRule) => changeRules({ otherBatchRule })}
        />
      )}
      {groupNames.length > 0 && (
        <SwitchRow
          title="Groups from the names"
          subtitle={formatAbridgedList(groupNames)}
          value={plan.isGroupingByName}
          onChange={plan.setIsGroupingByName}
        />
      )}
      {actionKinds.includes('create') && <NamePickerRow field="tissueSource" samples={samples} />}
    </ListSection>
  );
}
