import { useState } from 'react';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { getNameKey, listDistinctNames } from '../../domain/names';
import type { DraftSample } from '../../domain/resultImport/draftLayout';
import {
  createSingleSampleGroups,
  MAX_SINGLE_SAMPLE_GROUP_COUNT,
} from '../../domain/resultImport/suggestGroupNames';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { Span, Text } from '../../ui/content/Text';
import { MultiOptionSheet } from '../../ui/sheets/OptionSheet';
import { formatTruncatedList } from './importText';
import { PreviewSection } from './PreviewSection';
import { DraftNameSheet, RenamableRow } from './RenamableRow';
import type { ImportDraft } from './useImportDraft';

type GroupRowProps = {
  groupName: string;
  members: DraftSample[];
  onPress: () => void;
  onRename: (name: string) => void;
};

function listNames(samples: readonly DraftSample[]): string[] {
  return samples.map((sample) => sample.name);
}

function GroupRow({ groupName, members, onPress, onRename }: GroupRowProps) {
  const memberText = formatTruncatedList(listNames(members));
  return (
    <RenamableRow
      name={groupName}
      onRename={members.some((sample) => sample.isGroupFixed) ? null : onRename}
    >
      <ListRow
        title={groupName}
        subtitle={memberText === groupName ? undefined : memberText}
        trailing={
          <Text variant="subheadline" color="textSecondary">
            <Span isItalic>n</Span> = {members.length}
          </Text>
        }
        onPress={onPress}
      />
    </RenamableRow>
  );
}

/** Shows the suggested groups of a new plate's samples, and lets the user change them. */
export function GroupSection({ samples, draft }: { samples: DraftSample[]; draft: ImportDraft }) {
  const [editedGroupName, setEditedGroupName] = useState<string | null>(null);
  const [isAddingGroup, setIsAddingGroup] = useState(false);
  if (samples.length === 0) return null;
  const samplesByGroupKey = groupBy(samples, (sample) => getNameKey(sample.groupName));
  const listMembers = (groupName: string) => samplesByGroupKey.get(getNameKey(groupName)) ?? [];
  const ungroupedNames = listNames(listMembers(''));
  const existingCount = samples.filter((sample) => sample.existingSampleId !== null).length;

  function setMembers(oldGroupName: string, groupName: string, memberNames: string[]): void {
    const groupNamesBySampleName = new Map(draft.choices.groupNamesBySampleName);
    for (const { name } of listMembers(oldGroupName)) groupNamesBySampleName.set(name, '');
    for (const name of memberNames) groupNamesBySampleName.set(name, groupName);
    draft.updateChoices({ groupNamesBySampleName });
  }

  function groupByName(): void {
    draft.updateChoices({
      groupNamesBySampleName: new Map([
        ...draft.choices.groupNamesBySampleName,
        ...createSingleSampleGroups(ungroupedNames),
      ]),
    });
  }

  return (
    <PreviewSection
      title="Groups"
      action={{ label: 'Add group', onPress: () => setIsAddingGroup(true) }}
    >
      <ListSection>
        {listDistinctNames(samples.map((sample) => sample.groupName)).map((groupName) => (
          <GroupRow
            key={groupName}
            groupName={groupName}
            members={listMembers(groupName)}
            onPress={() => setEditedGroupName(groupName)}
            onRename={(newName) =>
              setMembers(groupName, newName, listNames(listMembers(groupName)))
            }
          />
        ))}
        {ungroupedNames.length > 0 && (
          <ListRow
            title="No group yet"
            titleColor="warning"
            subtitle={formatTruncatedList(ungroupedNames)}
            onPress={() => setIsAddingGroup(true)}
          />
        )}
        {ungroupedNames.length > 1 && ungroupedNames.length <= MAX_SINGLE_SAMPLE_GROUP_COUNT && (
          <ListRow
            title="Make each its own group"
            titleColor="accent"
            hasChevron={false}
            onPress={groupByName}
          />
        )}
      </ListSection>
      {existingCount > 0 && (
        <Text variant="footnote" color="textSecondary">
          Matched by name to {formatCount(existingCount, 'sample')} already in this experiment.
        </Text>
      )}
      {isAddingGroup && (
        <DraftNameSheet
          title="New group"
          onSaved={setEditedGroupName}
          onClose={() => setIsAddingGroup(false)}
        />
      )}
      {editedGroupName !== null && (
        <MultiOptionSheet
          title={`Samples in ${editedGroupName}`}
          options={samples.map(({ name, groupName, isGroupFixed }) => ({
            value: name,
            label: name,
            description: isGroupFixed
              ? `${groupName} in the experiment’s design`
              : groupName || 'No group',
            isDisabled: isGroupFixed,
          }))}
          values={listNames(listMembers(editedGroupName))}
          onChange={(memberNames) => setMembers(editedGroupName, editedGroupName, memberNames)}
          onClose={() => setEditedGroupName(null)}
        />
      )}
    </PreviewSection>
  );
}
