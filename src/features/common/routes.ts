import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TemplateType } from '../../data/commands/templates';
import type { FileReference } from '../../services/Files';

/** Every tab's stack registers all of these, so a screen can open any other within its own tab. */
export type StackParams = {
  /** The tab's list on a phone; the empty detail pane on a tablet. */
  TabRoot: undefined;

  // Overview
  ExperimentList: undefined;
  ExperimentHome: { experimentId: string };

  // RNA
  ExperimentBatches: { experimentId: string };
  NewBatch: { experimentId?: string };
  BatchDetail: { batchId: string };
  /** Without `sampleId`, the screen starts a new sample. */
  SampleEntry: { batchId: string; sampleId?: string };
  AddSamples: { batchId: string };
  ConcentrationImport: { batchId: string };
  DesignTable: { experimentId: string };
  GroupOrder: { experimentId: string };

  // Reverse transcription
  ExperimentRuns: { experimentId: string };
  NewRtRun: { experimentId?: string; batchId?: string };
  RtRun: { runId: string };

  // Plates
  ExperimentPlates: { experimentId: string };
  NewPlate: { experimentId?: string };
  PlateEditor: { plateId: string };
  AutoLayout: { plateId: string };
  /** Without `plateId`, the layout becomes a new plate. */
  LayoutImport: { experimentId?: string; plateId?: string };

  // Pipetting
  PlateMixes: { plateId: string };
  PipettingGuide: { plateId: string };
  CdnaDemand: { experimentId: string };

  // Result import
  ResultImport: { experimentId?: string; plateId?: string; file?: FileReference };

  // Records and data checks
  ExperimentRecords: { experimentId: string };
  RecordDetail: { importId: string };
  PlateQc: { importId: string };
  ReferenceChecks: { experimentId: string };
  CheckThresholds: { experimentId: string };

  // Analysis plans
  /** Without `planId`, the editor starts a new plan, prefilled from the experiment. */
  PlanEditor: { experimentId: string; planId?: string };
  StandardCurves: { experimentId: string };

  // Results
  AnalysisResult: { resultId: string };
  GeneResult: { resultId: string; geneIndex: number };
  ResultHistory: { experimentId: string };

  // Templates
  Templates: undefined;
  /** Without `templateId`, the editor creates a template. */
  TemplateEditor: { templateType: TemplateType; templateId?: string };

  // Settings
  Settings: undefined;
  Trash: undefined;

  // Sync
  Pairing: undefined;
  OverwrittenEdits: undefined;

  // Backup
  RestoreBackup: { file: FileReference };
};

export type RouteName = keyof StackParams;

/** A route name with its parameters. */
export type Destination = {
  [Name in RouteName]: { name: Name; params: StackParams[Name] };
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;

/** For screens inside a stack. A tab's list uses `useListNavigation` instead. */
export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
