import { getNameKey } from '../names';

/** Lower case, without punctuation. Animal, plant, yeast and bacterial symbols and their synonyms. */
const COMMON_REFERENCE_SYMBOLS = new Set(
  `gapdh gapd gap g3pdh actb actin act bact bactin betaactin βactin act1 act2 b2m hprt hprt1 tbp ubc
  ubq ubq10 ywhaz sdha hmbs gusb pgk1 ppia ppib cypa cyclophilin rplp0 36b4 rpl13a rpl19 rpl27 rpl32
  rp49 rps13 rps18 rps29 eef1a1 ef1a ef1α tubb tubulin pp2a 18s 18srrna rn18s rna18s 28s 28srrna 16s
  16srrna u6 rnu6 rnu6b rnu44 rnu48`.split(/\s+/),
);
/** Case-sensitive: `mTbp` is mouse Tbp, whereas `MTBP` is another gene. */
const SPECIES_PREFIX_PATTERN = /^([Hh][su]|[Mm][ms]|[Rr]n|[Aa]t|[Oo]s|[hmr])/;

/** Without a number: `NTC 1` is as likely a non-targeting control, which is a sample. */
const NTC_NAME_PATTERN =
  /^(ntc|d{0,2}h2o|nfw|water|blank)( (control|ctrl))?$|(^|[\s_-])no[\s_-]template( control)?$/;
const NO_RT_PATTERN =
  /(^|[\s_(]+)(no[\s_-]?rt|nrt|minus[\s_-]?rt|[-−]\)?\s?rt|rt\s?\(?[-−])\)?( (control|ctrl))?$|-(no-?rt|nrt)$/i;

export function isCommonReferenceGene(geneName: string): boolean {
  return [geneName, geneName.replace(SPECIES_PREFIX_PATTERN, '')].some((name) =>
    COMMON_REFERENCE_SYMBOLS.has(getNameKey(name).replace(/[\s_.-]/g, '')),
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
