import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Dna from 'lucide-react-native/icons/dna';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Grip from 'lucide-react-native/icons/grip';
import House from 'lucide-react-native/icons/house';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ComponentType } from 'react';
import type { StackParams } from '../features/common/routes';
import { OverviewScreen } from '../features/overview/OverviewScreen';
import { PlateList } from '../features/plates/PlateList';
import { RecordListScreen } from '../features/records/list/RecordListScreen';
import { BatchList } from '../features/rna/BatchList';
import { RunList } from '../features/reverseTranscription/RunList';

export const TAB_NAMES = ['Overview', 'RNA', 'RT', 'Plates', 'Records'] as const;

export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;

type Tab = {
  icon: LucideIcon;
  /** A function, so that the list's module is evaluated when the tab first opens. */
  getList: () => ComponentType;
  /** Shown in a tablet's detail pane until an item is opened. */
  placeholder: { title: string; message: string };
};

export const TABS: Record<TabName, Tab> = {
  Overview: {
    icon: House,
    getList: () => OverviewScreen,
    placeholder: {
      title: 'From RNA to figure',
      message:
        'Plan the mix, lay out the plate and analyse the run. No account, no network needed.',
    },
  },
  RNA: {
    icon: TestTube,
    getList: () => BatchList,
    placeholder: {
      title: 'Choose a batch',
      message: 'Its samples, yields and quality appear here.',
    },
  },
  RT: {
    icon: Dna,
    getList: () => RunList,
    placeholder: { title: 'Choose a run', message: 'Its mix table and program appear here.' },
  },
  Plates: {
    icon: Grip,
    getList: () => PlateList,
    placeholder: { title: 'Choose a plate', message: 'Its layout and mixes appear here.' },
  },
  Records: {
    icon: FileChartColumn,
    getList: () => RecordListScreen,
    placeholder: { title: 'Choose a record', message: 'Its values and data checks appear here.' },
  },
};
