import fc from 'fast-check';
import { calculateTestRows } from '../../../test/support/rtRows';
import { formatPipettedVolume } from '../formatNumber';
import { listRunAdditions } from './mixTable';
import { validatePortions } from './portions';
import { suggestPreDilutions } from './preDilution';
import { findCommonRnaInputNg } from './rnaInputLimits';
import { calculateSlotVolumeUl, validateRtProtocol } from './validateRtProtocol';

function calculateResult(fields, settings) {
  return calculateTestRows([fields], settings)[0].result;
}

function createProtocol(reactionVolumeUl, componentVolumesUl) {
  const components = componentVolumesUl.map((volumePerReactionUl, index) => ({
    id: String(index),
    volumePerReactionUl,
    stepNumber: 1 + (index % 2),
    isEnzyme: index === 1,
  }));
  return { reactionVolumeUl, components, stepNames: [] };
}

describe('the slot', () => {
  test('is the reaction volume minus all components', () => {
    expect(calculateSlotVolumeUl(createProtocol(20, [2, 0.8, 4.1]))).toBe(13.1);
  });

  test('makes a protocol invalid when it is exactly 0', () => {
    expect(validateRtProtocol(createProtocol(0.8, [0.1, 0.7])).error).toEqual({
      code: 'slotNotPositive',
      componentVolumeUl: 0.8,
      reactionVolumeUl: 0.8,
    });
  });

  test('can be filled with RNA alone', () => {
    const result = calculateResult({ concentrationNgPerUl: 62 }, { rnaInputNg: 744 });

    expect(result.value).toMatchObject({ rnaVolumeUl: 12, waterVolumeUl: 0 });
  });

  test('has 8.87 µL of water beside 3.125 µL of RNA, which is displayed as 3.13', () => {
    expect(calculateResult({ concentrationNgPerUl: 320 }).value.waterVolumeUl).toBe(8.87);
  });

  test.each([0.5, 1, 2, null])('overflows at 50 ng/µL with %s portions', (portions) => {
    expect(calculateResult({ concentrationNgPerUl: 50, portions }).error).toEqual({
      code: 'rnaVolumeExceedsSlot',
      maxRnaInputNg: 600,
      rnaVolumeUl: 20,
      slotVolumeUl: 12,
    });
  });
});

describe('portions', () => {
  test('scale every quantity', () => {
    expect(calculateResult({ portions: 1.1 }).value).toMatchObject({
      rnaMassNg: 1100,
      rnaVolumeUl: 4.4,
      waterVolumeUl: 8.8,
      totalVolumeUl: 22,
    });
  });

  test.each([0.5, 0.55, 1.1, 3, null])('may be %s', (portions) => {
    expect(validatePortions(portions, true).ok).toBe(true);
  });

  test.each([
    [0.4, true, 'portionsBelowMinimum'],
    [1.125, true, 'portionsTooPrecise'],
    [0.5, false, 'portionsBelowMinimum'],
    [1.5, false, 'portionsNotWhole'],
  ])(
    'may not be %s when allowsFractionalPortions is %s',
    (portions, allowsFractionalPortions, expectedCode) => {
      expect(validatePortions(portions, allowsFractionalPortions).error.code).toBe(expectedCode);
    },
  );

  test('are 3.4 automatically for 50 µL at 20.4 ng/µL and 300 ng', () => {
    const fields = { portions: null, concentrationNgPerUl: 20.4, remainingVolumeUl: 50 };

    const result = calculateResult(fields, { rnaInputNg: 300, protocol: createProtocol(20, [4]) });

    expect(result.value).toMatchObject({ portions: 3.4, consumedRnaVolumeUl: 50 });
  });

  test('round down to an integer automatically without allowsFractionalPortions', () => {
    const result = calculateResult({
      portions: null,
      remainingVolumeUl: 15.9,
      allowsFractionalPortions: false,
    });

    expect(result.value.portions).toBe(3);
  });

  test.each([
    [1.9, true],
    [3.9, false],
  ])(
    'are insufficient automatically with %s µL when allowsFractionalPortions is %s',
    (remainingVolumeUl, allowsFractionalPortions) => {
      const result = calculateResult({
        portions: null,
        remainingVolumeUl,
        allowsFractionalPortions,
      });

      expect(result.error).toMatchObject({ code: 'insufficientRna', automaticPortions: null });
    },
  );

  test('above the available RNA report what is left', () => {
    expect(calculateResult({ portions: 2, remainingVolumeUl: 7 }).error).toEqual({
      code: 'insufficientRna',
      availableVolumeUl: 7,
      availableMassNg: 1750,
      automaticPortions: 1.7,
    });
  });
});

describe('a no-RT row', () => {
  test('is allocated RNA before the automatic RT row of its sample', () => {
    const rows = calculateTestRows([
      { sampleId: 'shared', portions: null },
      { sampleId: 'shared', rowType: 'noRt' },
    ]);

    expect(rows.map((row) => row.result.value.portions)).toEqual([9, 1]);
  });

  test('is an error when the protocol has no enzyme', () => {
    const result = calculateResult({ rowType: 'noRt' }, { protocol: createProtocol(20, [4]) });

    expect(result.error).toEqual({ code: 'missingEnzyme' });
  });
});

describe('remedies', () => {
  test('round the common RNA input down, so that 62.07 ng/µL × 12 µL gives 744 ng', () => {
    const rows = calculateTestRows([
      { concentrationNgPerUl: 70 },
      { concentrationNgPerUl: 62.07 },
      {},
    ]);

    expect(findCommonRnaInputNg(rows, 1000)).toBe(744);
  });

  test('limit the common RNA input to the stock: 5 µL × 250 ng/µL ÷ 2 portions is 625 ng', () => {
    const rows = calculateTestRows([
      { concentrationNgPerUl: 62 },
      { remainingVolumeUl: 5, portions: 2 },
    ]);

    expect(findCommonRnaInputNg(rows, 1000)).toBe(625);
  });

  test('offer no lower RNA input for a depleted sample', () => {
    const rows = calculateTestRows([{}, { remainingVolumeUl: 0.1 }]);

    expect(findCommonRnaInputNg(rows, 1000)).toBeNull();
  });

  test('suggest 1 in 5 for 0.4 µL, and nothing for 0.5 µL', () => {
    const rows = calculateTestRows([
      { concentrationNgPerUl: 2500 },
      { concentrationNgPerUl: 2000 },
    ]);

    expect(suggestPreDilutions(rows)).toEqual([
      { row: rows[0], factor: 5, stockVolumeUl: 1, waterVolumeUl: 4 },
    ]);
  });

  test('consume the whole 1 µL that goes into a pre-dilution', () => {
    expect(
      calculateResult({ concentrationNgPerUl: 2500, preDilutionFactor: 5 }).value,
    ).toMatchObject({
      rnaVolumeUl: 2,
      waterVolumeUl: 10,
      consumedRnaVolumeUl: 1,
    });
  });
});

test('the displayed volumes of every valid row add up to reaction volume × portions', () => {
  const createHundredths = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const rowArbitrary = fc.record({
    rowType: fc.constantFrom('rt', 'noRt'),
    portions: fc.option(createHundredths(0.5, 6)),
    preDilutionFactor: fc.constantFrom(1, 1, 5),
    allowsFractionalPortions: fc.boolean(),
    concentrationNgPerUl: createHundredths(5, 3000),
    remainingVolumeUl: createHundredths(0, 100),
  });
  const settingsArbitrary = fc.record({
    rnaInputNg: createHundredths(1, 2000),
    protocol: fc
      .tuple(createHundredths(21, 50), fc.array(createHundredths(0.25, 4), { maxLength: 5 }))
      .map((values) => createProtocol(...values)),
  });

  fc.assert(
    fc.property(rowArbitrary, settingsArbitrary, (fields, settings) => {
      const rows = calculateTestRows([fields], settings);
      fc.pre(rows[0].result.ok);

      const volumesUl = listRunAdditions(settings.protocol, rows).map((addition) =>
        Number(formatPipettedVolume(addition.volumeUl).replaceAll(',', '')),
      );

      const expectedVolumeUl = settings.protocol.reactionVolumeUl * rows[0].result.value.portions;
      const totalVolumeUl = volumesUl.reduce((sum, volumeUl) => sum + volumeUl);
      // `expectedVolumeUl` can have four decimals, of which two are displayed.
      expect(Math.abs(totalVolumeUl - expectedVolumeUl)).toBeLessThan(0.00501);
      expect(Math.min(...volumesUl)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1, numRuns: 500 },
  );
});
