import type { ComponentType } from 'react';
import { ExperimentHomeScreen } from '../features/overview/ExperimentHomeScreen';
import { ExperimentListScreen } from '../features/overview/ExperimentListScreen';
import { TrashScreen } from '../features/trash/TrashScreen';
import { PlanEditorScreen } from '../features/analysisPlan/PlanEditorScreen';
import { StandardCurvesScreen } from '../features/analysisPlan/StandardCurvesScreen';
import type { RouteName, ScreenProps } from '../features/common/routes';
import { ResultImportScreen } from '../features/resultImport/ResultImportScreen';
import { AutoLayoutScreen, NewPlateScreen } from '../features/plates/autoLayout/AutoLayoutScreen';
import { PlateEditorScreen } from '../features/plates/editor/PlateEditorScreen';
import { LayoutImportScreen } from '../features/plates/layoutImport/LayoutImportScreen';
import { ExperimentPlatesScreen } from '../features/plates/PlateList';
import { CheckThresholdsScreen } from '../features/records/checks/CheckThresholdsScreen';
import { ReferenceChecksScreen } from '../features/records/checks/ReferenceChecksScreen';
import { RecordDetailScreen } from '../features/records/detail/RecordDetailScreen';
import { ExperimentRecordsScreen } from '../features/records/list/RecordListScreen';
import { PlateQcScreen } from '../features/records/plateQc/PlateQcScreen';
import { AnalysisResultScreen } from '../features/results/AnalysisResultScreen';
import { GeneResultScreen } from '../features/results/gene/GeneResultScreen';
import { ResultHistoryScreen } from '../features/results/history/ResultHistoryScreen';
import { CdnaDemandScreen } from '../features/pipetting/CdnaDemandScreen';
import { PipettingGuideScreen } from '../features/pipetting/guide/PipettingGuideScreen';
import { PlateMixesScreen } from '../features/pipetting/PlateMixesScreen';
import { NewRtRunScreen } from '../features/reverseTranscription/newRun/NewRtRunScreen';
import { RtRunScreen } from '../features/reverseTranscription/RtRunScreen';
import { ExperimentRunsScreen } from '../features/reverseTranscription/RunList';
import { RestoreBackupScreen } from '../features/settings/backup/RestoreBackupScreen';
import { OverwrittenEditsScreen } from '../features/settings/overwrittenEdits/OverwrittenEditsScreen';
import { PairingScreen } from '../features/settings/pairing/PairingScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { AddSamplesScreen } from '../features/rna/addSamples/AddSamplesScreen';
import { BatchDetailScreen } from '../features/rna/batch/BatchDetailScreen';
import { ExperimentBatchesScreen } from '../features/rna/BatchList';
import { DesignTableScreen } from '../features/rna/design/DesignTableScreen';
import { GroupOrderScreen } from '../features/rna/design/GroupOrderScreen';
import { SampleEntryScreen } from '../features/rna/entry/SampleEntryScreen';
import { ConcentrationImportScreen } from '../features/rna/import/ConcentrationImportScreen';
import { NewBatchScreen } from '../features/rna/NewBatchScreen';
import { TemplateEditorScreen } from '../features/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../features/templates/TemplatesScreen';

export type DetailRouteName = Exclude<RouteName, 'TabRoot'>;

/** Each entry is a function, so that a screen's module is evaluated when it first opens. */
export const DETAIL_SCREENS: {
  [Name in DetailRouteName]: () => ComponentType<ScreenProps<Name>>;
} = {
  // Overview
  ExperimentList: () => ExperimentListScreen,
  ExperimentHome: () => ExperimentHomeScreen,

  // RNA
  ExperimentBatches: () => ExperimentBatchesScreen,
  NewBatch: () => NewBatchScreen,
  BatchDetail: () => BatchDetailScreen,
  SampleEntry: () => SampleEntryScreen,
  AddSamples: () => AddSamplesScreen,
  ConcentrationImport: () => ConcentrationImportScreen,
  DesignTable: () => DesignTableScreen,
  GroupOrder: () => GroupOrderScreen,

  // Reverse transcription
  ExperimentRuns: () => ExperimentRunsScreen,
  NewRtRun: () => NewRtRunScreen,
  RtRun: () => RtRunScreen,

  // Plates
  ExperimentPlates: () => ExperimentPlatesScreen,
  NewPlate: () => NewPlateScreen,
  PlateEditor: () => PlateEditorScreen,
  AutoLayout: () => AutoLayoutScreen,
  LayoutImport: () => LayoutImportScreen,

  // Pipetting
  PlateMixes: () => PlateMixesScreen,
  PipettingGuide: () => PipettingGuideScreen,
  CdnaDemand: () => CdnaDemandScreen,

  // Result import
  ResultImport: () => ResultImportScreen,

  // Records and data checks
  ExperimentRecords: () => ExperimentRecordsScreen,
  RecordDetail: () => RecordDetailScreen,
  PlateQc: () => PlateQcScreen,
  ReferenceChecks: () => ReferenceChecksScreen,
  CheckThresholds: () => CheckThresholdsScreen,

  // Analysis plans
  PlanEditor: () => PlanEditorScreen,
  StandardCurves: () => StandardCurvesScreen,

  // Results
  AnalysisResult: () => AnalysisResultScreen,
  GeneResult: () => GeneResultScreen,
  ResultHistory: () => ResultHistoryScreen,

  // Templates
  Templates: () => TemplatesScreen,
  TemplateEditor: () => TemplateEditorScreen,

  // Settings
  Settings: () => SettingsScreen,
  Trash: () => TrashScreen,

  // Sync
  Pairing: () => PairingScreen,
  OverwrittenEdits: () => OverwrittenEditsScreen,

  // Backup
  RestoreBackup: () => RestoreBackupScreen,
};
