import { formatCount } from '../formatNumber';
import type { InputChange } from './inputDigest';

function formatWellSubject(wellCount: number): string {
  return wellCount === 1 ? 'A well was' : `${formatCount(wellCount, 'well')} were`;
}

/** Formats `change` as a whole sentence. */
export function formatInputChange(change: InputChange): string {
  switch (change.code) {
    case 'planChanged':
      return 'The plan was changed.';
    case 'sampleDesignChanged':
      return 'The samples in the plan, or their groups or sources, changed.';
    case 'runOrderChanged':
      return 'The order of the run dates changed.';
    case 'plateAdded':
      return `Results from ${change.plateName} were added.`;
    case 'plateRemoved':
      return `Results from ${change.plateName} were removed.`;
    case 'importReplaced':
      return `The results of ${change.plateName} were replaced.`;
    case 'layoutChanged':
      return `The layout of ${change.plateName} changed.`;
    case 'wellsExcluded':
      return `${formatWellSubject(change.wellCount)} excluded on ${change.plateName}.`;
    case 'wellsRestored':
      return `${formatWellSubject(change.wellCount)} restored on ${change.plateName}.`;
  }
}
