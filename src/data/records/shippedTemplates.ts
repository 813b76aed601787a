import type { QpcrTemplate, RtTemplate } from './templateRecords';

// The ids are fixed, so that two devices hold the same records and a merge does not double them.

const RT_COMPONENTS = [
  { id: 'buffer', name: '5× RT buffer', volumePerReactionUl: 4, isEnzyme: false },
  { id: 'primers', name: 'Primer mix', volumePerReactionUl: 1, isEnzyme: false },
  { id: 'enzyme', name: 'RT enzyme', volumePerReactionUl: 1, isEnzyme: true },
];

const RT_PROGRAM = [
  { label: 'Transcribe', temperatureC: 42, durationSeconds: 900 },
  { label: 'Inactivate', temperatureC: 95, durationSeconds: 180 },
  { label: 'Store', temperatureC: 4, durationSeconds: null },
];

export const DEFAULT_RT_TEMPLATE: RtTemplate = {
  id: 'shipped-rt-gdna-removal',
  name: 'gDNA + RT',
  reactionVolumeUl: 20,
  stepNames: ['Remove gDNA', 'RT'],
  components: [
    { id: 'gdna', name: 'gDNA buffer', volumePerReactionUl: 2, stepNumber: 1, isEnzyme: false },
    ...RT_COMPONENTS.map((component) => ({ ...component, stepNumber: 2 })),
  ],
  program: [
    { label: 'gDNA', temperatureC: 42, durationSeconds: 120 },
    { label: 'Ice', temperatureC: 4, durationSeconds: 60 },
    ...RT_PROGRAM,
  ],
  kitName: '',
  lotNumber: '',
};

export const SHIPPED_RT_TEMPLATES: RtTemplate[] = [
  DEFAULT_RT_TEMPLATE,
  {
    ...DEFAULT_RT_TEMPLATE,
    id: 'shipped-rt-single-step',
    name: 'RT only',
    stepNames: ['RT'],
    components: RT_COMPONENTS.map((component) => ({ ...component, stepNumber: 1 })),
    program: RT_PROGRAM,
  },
];

export const DEFAULT_QPCR_TEMPLATE: QpcrTemplate = {
  id: 'shipped-qpcr-10',
  name: 'SYBR, 10 µL',
  reactionVolumeUl: 10,
  masterMixName: '2× SYBR mix',
  masterMixVolumeUl: 5,
  forwardPrimerVolumeUl: 0.4,
  reversePrimerVolumeUl: 0.4,
  probeVolumeUl: 0,
  cdnaVolumeUl: 2,
  lossFactor: 0.1,
};

export const SHIPPED_QPCR_TEMPLATES: QpcrTemplate[] = [
  DEFAULT_QPCR_TEMPLATE,
  {
    ...DEFAULT_QPCR_TEMPLATE,
    id: 'shipped-qpcr-20',
    name: 'SYBR, 20 µL',
    reactionVolumeUl: 20,
    masterMixVolumeUl: 10,
    forwardPrimerVolumeUl: 0.8,
    reversePrimerVolumeUl: 0.8,
  },
];
