import { type Control, useFormState, useWatch } from 'react-hook-form';
import { formatPipettedVolume } from '../../../domain/formatNumber';
import { validateQpcrRecipe } from '../../../domain/pipetting/validateQpcrRecipe';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { FieldError } from '../../../ui/fields/FieldError';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { Row } from '../../../ui/layout/Row';
import { NAME_RULES } from '../formatError';
import { createNumberRules, LOSS_PERCENT_RULES, POSITIVE_NUMBER_RULES } from '../numberRules';
import { formatRecipeError, readRecipeFormValues, type RecipeFormValues } from './recipeFormValues';

type ControlProps = { control: Control<RecipeFormValues> };

/** Each component revalidates the reaction volume, whose field reports an overfilled well. */
const REQUIRED_VOLUME_RULES = { ...POSITIVE_NUMBER_RULES, deps: 'reactionVolumeUl' } as const;
const OPTIONAL_VOLUME_RULES = {
  ...createNumberRules((volumeUl) => (volumeUl ?? 0) >= 0 || 'Enter 0 or more.'),
  deps: 'reactionVolumeUl',
} as const;

const REACTION_VOLUME_RULES = {
  validate: {
    isPositive: (text: string) => POSITIVE_NUMBER_RULES.validate(text),
    canHoldComponents(_text: string, values: RecipeFormValues) {
      const result = validateQpcrRecipe(readRecipeFormValues(values));
      return result.ok || formatRecipeError(result.error);
    },
  },
};

function WaterRow({ control }: ControlProps) {
  const result = useWatch({
    control,
    compute: (values: RecipeFormValues) => validateQpcrRecipe(readRecipeFormValues(values)),
  });
  const volumeText = formatPipettedVolume(result.ok ? result.value.waterVolumeUl : null);
  return (
    <ListSection>
      <ListRow
        title="Water"
        titleColor={result.ok ? undefined : 'error'}
        subtitle={result.ok ? 'Fills a well with one gene' : 'No room left in the well'}
        trailing={<MetricValue variant="numberMedium" value={volumeText} unit="µL" />}
      />
    </ListSection>
  );
}

/** The fields of a qPCR recipe, as siblings for a parent with a gap. Volumes are per well. */
export function RecipeFields({ control }: ControlProps) {
  const { errors } = useFormState({ control, name: 'reactionVolumeUl' });
  const volumeProps = { control, flex: 1, unit: 'µL', variant: 'numberMedium' } as const;
  return (
    <>
      <TextField control={control} name="name" label="Name" rules={NAME_RULES} />
      <Row align="flex-start">
        <NumberField
          {...volumeProps}
          name="reactionVolumeUl"
          label="Reaction volume"
          rules={REACTION_VOLUME_RULES}
          isErrorTextHidden
        />
        <NumberField
          {...volumeProps}
          name="cdnaVolumeUl"
          label="cDNA per well"
          rules={REQUIRED_VOLUME_RULES}
        />
      </Row>
      <FieldError message={errors.reactionVolumeUl?.message} />
      <Row align="flex-start">
        <TextField
          control={control}
          flex={1}
          name="masterMixName"
          label="Master mix name"
          rules={NAME_RULES}
        />
        <NumberField
          {...volumeProps}
          name="masterMixVolumeUl"
          label="Master mix"
          rules={REQUIRED_VOLUME_RULES}
        />
      </Row>
      <Row align="flex-start">
        <NumberField
          {...volumeProps}
          name="forwardPrimerVolumeUl"
          label="Forward primer"
          rules={OPTIONAL_VOLUME_RULES}
        />
        <NumberField
          {...volumeProps}
          name="reversePrimerVolumeUl"
          label="Reverse primer"
          rules={OPTIONAL_VOLUME_RULES}
        />
      </Row>
      <Row align="flex-start">
        <NumberField
          {...volumeProps}
          name="probeVolumeUl"
          label="Probe"
          placeholder="None"
          rules={OPTIONAL_VOLUME_RULES}
        />
        <NumberField
          {...volumeProps}
          name="lossPercent"
          label="Loss factor"
          unit="%"
          rules={LOSS_PERCENT_RULES}
        />
      </Row>
      <WaterRow control={control} />
    </>
  );
}
