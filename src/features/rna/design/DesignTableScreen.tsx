import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { useQuery } from '../../../data/hooks';
import { type DesignTable, getDesignTable } from '../../../data/queries/designTable';
import { GROUP_VARIABLE } from '../../../domain/analysis/designVariables';
import { listDesignColumns } from '../../../domain/rna/designColumns';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { DesignActionBar } from './DesignActionBar';
import { ColumnChips, GroupChips } from './DesignChips';
import { DesignMenu } from './DesignMenu';
import { DesignRows } from './DesignRows';
import { useSampleSelection } from './useSampleSelection';

const TITLE = 'Design table';

function EmptyDesign({ table: { experiment } }: { table: DesignTable }) {
  const navigation = useStackNavigation();
  return (
    <Screen surface="surface" header={<ScreenHeader title={TITLE} subtitle={experiment.name} />}>
      <EmptyState
        icon={Table2}
        title="No samples yet"
        message="Add samples to a batch. Then set their groups, time points, donors and factors here."
      >
        <Button
          label="Open the RNA batches"
          onPress={() => navigation.navigate('ExperimentBatches', { experimentId: experiment.id })}
        />
      </EmptyState>
    </Screen>
  );
}

function DesignContent({ table }: { table: DesignTable }) {
  const { experiment, samples } = table;
  const selection = useSampleSelection(samples);
  const [activeColumnName, setActiveColumnName] = useState(GROUP_VARIABLE.name);
  const columns = listDesignColumns(table.factorNames);
  const activeColumn = columns.find(({ name }) => name === activeColumnName) ?? GROUP_VARIABLE;
  const menu = <DesignMenu table={table} onFactorSaved={setActiveColumnName} />;
  return (
    <Screen
      surface="surface"
      header={<ScreenHeader title={TITLE} subtitle={experiment.name} actions={menu} />}
      footer={<DesignActionBar table={table} column={activeColumn} selection={selection} />}
    >
      <DesignRows
        samples={samples}
        columns={columns}
        activeColumn={activeColumn}
        selection={selection}
        header={
          <>
            <ColumnChips
              columns={columns}
              activeColumn={activeColumn}
              onSelectColumn={setActiveColumnName}
            />
            <GroupChips table={table} selection={selection} />
          </>
        }
      />
    </Screen>
  );
}

export function DesignTableScreen({ route }: ScreenProps<'DesignTable'>) {
  const query = useQuery(getDesignTable, route.params.experimentId);
  return (
    <QueryScreen query={query} title={TITLE} surface="surface">
      {(table) =>
        table.samples.length > 0 ? <DesignContent table={table} /> : <EmptyDesign table={table} />
      }
    </QueryScreen>
  );
}
