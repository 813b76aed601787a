import { DEFAULT_RT_TEMPLATE } from '../../../data/records/shippedTemplates';
import { getProtocolFormValues, readProgram, readProtocolFormValues } from './protocolFormValues';

test('an unedited form gives the same protocol', () => {
  const protocol = readProtocolFormValues(getProtocolFormValues(DEFAULT_RT_TEMPLATE));

  expect({ ...protocol, id: DEFAULT_RT_TEMPLATE.id }).toEqual(DEFAULT_RT_TEMPLATE);
});

test('renumbers the components after a step is removed', () => {
  const values = getProtocolFormValues(DEFAULT_RT_TEMPLATE);

  const protocol = readProtocolFormValues({ ...values, steps: values.steps.slice(1) });

  expect(protocol.components.map((component) => component.stepNumber)).toEqual([1, 1, 1]);
});

test('adds minutes and seconds, and omits a blank final hold', () => {
  const incubations = [{ label: 'Anneal', temperatureC: '25', minutes: '1,5', seconds: '5' }];

  const program = readProgram({ incubations, hold: { label: 'Store', temperatureC: '' } });

  expect(program).toEqual([{ label: 'Anneal', temperatureC: 25, durationSeconds: 95 }]);
});
