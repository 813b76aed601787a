import { findControlRole, isCommonReferenceGene } from './suggestRoles';

test.each(['GAPDH', 'mTbp', 'Hs_ACTB', 'β-actin', '18S rRNA'])(
  '%s is a common reference gene',
  (geneName) => {
    expect(isCommonReferenceGene(geneName)).toBe(true);
  },
);

test.each(['IL6', 'MTBP', 'ACTA2'])('%s is no common reference gene', (geneName) => {
  expect(isCommonReferenceGene(geneName)).toBe(false);
});

test.each([
  ['ddH2O', 'ntc'],
  ['Water control', 'ntc'],
  ['IL6-no template control', 'ntc'],
  ['rt(-)', 'noRt'],
  ['RT (-) ctrl', 'noRt'],
  ['Ctrl 1 (-RT)', 'noRt'],
  ['NTC 1', null],
  ['Heart-1', null],
])('the control role of "%s" is %s', (sampleName, expectedRole) => {
  expect(findControlRole(sampleName)).toBe(expectedRole);
});
