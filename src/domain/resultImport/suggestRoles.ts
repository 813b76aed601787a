import { getNameKey } from '../names';

/** Lower case, without punctuation. Animal, plant, yeast and bacterial symbols and their synonyms. */
const COMMON_REFERENCE_SYMBOLS = new Set(
  `gapdh gapd g3pdh actb actin bactin betaactin βactin act1 act2 b2m hprt hprt1 tbp ubc ubq ubq10
  ywhaz sdha hmbs gusb pgk1 ppia ppib cyclophilin rplp0 36b4 rpl13a rpl19 rpl32 rp49 rps13 rps18
  eef1a1 ef1a ef1α tubb tubulin pp2a 18s 18srrna rn18s rna18s 16s 16srrna u6 rnu6 rnu6b`.split(
    /\s+/,
  ),
);
const SPECIES_PREFIX_PATTERN = /^(hs|hu|mm|ms|rn|at|os|h|m|r)/;

/** Without a number: `NTC 1` is as likely a non-targeting control, which is a sample. */
const NTC_NAME_PATTERN = /^(ntc|d{0,2}h2o|nfw|water|blank|no template( control)?)$/;
const NO_RT_PATTERN = /(^|[\s_(]+)(no[\s_-]?rt|nrt|[-−]\s?rt|rt\s?[-−])\)?$|-(no-?rt|nrt)$/i;

export function isCommonReferenceGene(geneName: string): boolean {
  const symbol = getNameKey(geneName).replace(/[\s_.-]/g, '');
  return (
    COMMON_REFERENCE_SYMBOLS.has(symbol) ||
    COMMON_REFERENCE_SYMBOLS.has(symbol.replace(SPECIES_PREFIX_PATTERN, ''))
  );
}

/** Recognises the name of a negative control, such as `H2O` or `Ctrl 1 -RT`. */
export function findControlRole(sampleName: string): 'ntc' | 'noRt' | null {
  if (NO_RT_PATTERN.test(sampleName)) return 'noRt';
  return NTC_NAME_PATTERN.test(getNameKey(sampleName)) ? 'ntc' : null;
}

/** Returns the sample of a no-RT control: `Ctrl 1 -RT` gives `Ctrl 1`. */
export function removeNoRtSuffix(sampleName: string): string {
  return sampleName.replace(NO_RT_PATTERN, '');
}
