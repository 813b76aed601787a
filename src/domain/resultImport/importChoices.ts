export type ImportConfirmation = 'wellOnly' | 'partialImport' | 'replacement';

/** A blank `oldName` stands for the rows without a gene. */
export type NameCorrection = { field: 'sampleName' | 'geneName'; oldName: string; newName: string };

/** What the user has decided in the preview. Maps hold only explicit decisions. */
export type ImportChoices = {
  confirmations: readonly ImportConfirmation[];
  rowIndexesByDuplicateKey: ReadonlyMap<string, number>;
  /** The file's name for a layout gene. `null` means that the file lacks the gene. */
  channelNamesByGeneKey: ReadonlyMap<string, string | null>;
  /** Applied in order. */
  nameCorrections: readonly NameCorrection[];
  isMergingCaseVariants: boolean;
  isCarryingOverExclusions: boolean;
  /** A blank value means no group. */
  groupNamesBySampleName: ReadonlyMap<string, string>;
  isReferenceByGeneKey: ReadonlyMap<string, boolean>;
};

export const INITIAL_IMPORT_CHOICES: ImportChoices = {
  confirmations: [],
  rowIndexesByDuplicateKey: new Map(),
  channelNamesByGeneKey: new Map(),
  nameCorrections: [],
  isMergingCaseVariants: false,
  isCarryingOverExclusions: true,
  groupNamesBySampleName: new Map(),
  isReferenceByGeneKey: new Map(),
};
