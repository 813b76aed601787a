import { createNextSampleTexts, parseSampleTexts, pickChangedFields } from './sampleForm';

test('picks the edited and the cleared fields, and not a respelled number', () => {
  const initialTexts = { ...createNextSampleTexts({}, []), usableVolumeUl: '40', rin: '9' };
  const texts = { ...initialTexts, usableVolumeUl: '40,0', rin: '', concentrationNgPerUl: '250' };

  const changes = pickChangedFields(
    parseSampleTexts(texts, 'ng/µL'),
    parseSampleTexts(initialTexts, 'ng/µL'),
  );

  expect(changes).toEqual({ concentrationNgPerUl: 250, rin: null });
});
