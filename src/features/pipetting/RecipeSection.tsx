import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { savePlateRecipe } from '../../data/commands/pipetting';
import { useQuery, useRepository } from '../../data/hooks';
import { listPlatesWithOtherRecipe } from '../../data/queries/plateMixes';
import { formatCount, formatTrimmed } from '../../domain/formatNumber';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { FormSheet } from '../common/FormSheet';
import { formatLossPercent } from '../common/numberRules';
import { RecipeFields } from '../common/recipeForm/RecipeFields';
import { getRecipeFormValues, readRecipeFormValues } from '../common/recipeForm/recipeFormValues';
import { SaveTemplateSheet } from '../common/SaveTemplateSheet';
import { TemplatePickerSheet } from '../common/TemplatePickerSheet';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';
import { useCloseAfterSave } from '../common/useCloseAfterSave';
import { CopyRecipeSheet } from './CopyRecipeSheet';

type RecipeProps = { plateId: string; recipe: QpcrRecipe };

function describeRecipe({ reactionVolumeUl, cdnaVolumeUl, lossFactor }: QpcrRecipe): string {
  return `${formatTrimmed(reactionVolumeUl)} µL with ${formatTrimmed(cdnaVolumeUl)} µL cDNA · ${formatLossPercent(lossFactor)}% loss`;
}

function RecipeSheet({ plateId, recipe, onClose }: RecipeProps & { onClose: () => void }) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const form = useForm({ defaultValues: getRecipeFormValues(recipe) });
  const submitForm = form.handleSubmit((values) =>
    closeAfterSave(savePlateRecipe(repository, plateId, readRecipeFormValues(values))),
  );
  return (
    <FormSheet
      title="Recipe"
      subtitle="Volumes per well, for this plate"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <RecipeFields control={form.control} />
    </FormSheet>
  );
}

export function RecipeSection({
  plateId,
  recipe,
  experimentId,
}: RecipeProps & { experimentId: string }) {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const [sheet, openSheet] = useState<'recipe' | 'templates' | 'saveTemplate' | 'copy' | null>(
    null,
  );
  const closeSheet = () => openSheet(null);
  const query = useQuery(listPlatesWithOtherRecipe, experimentId, recipe);
  const otherPlates = query.status === 'ready' ? query.value : [];

  async function applyTemplate(template: QpcrRecipe): Promise<void> {
    const result = await savePlateRecipe(repository, plateId, template);
    if (!result.ok && result.error.code === 'storageFailed') showSaveFailure(result.error);
  }

  return (
    <>
      <SectionHeader
        title="Recipe"
        action={{ label: 'Use a template', onPress: () => openSheet('templates') }}
      />
      <ListSection>
        <ListRow
          title={recipe.name}
          subtitle={describeRecipe(recipe)}
          onPress={() => openSheet('recipe')}
        />
        <ListRow title="Save as template" onPress={() => openSheet('saveTemplate')} />
        {otherPlates.length > 0 && (
          <ListRow
            title="Use on all unplated plates"
            subtitle={`The recipe differs on ${formatCount(otherPlates.length, 'plate')}`}
            onPress={() => openSheet('copy')}
          />
        )}
      </ListSection>
      {sheet === 'copy' && (
        <CopyRecipeSheet
          experimentId={experimentId}
          recipe={recipe}
          affectedPlates={otherPlates}
          onClose={closeSheet}
        />
      )}
      {sheet === 'recipe' && <RecipeSheet plateId={plateId} recipe={recipe} onClose={closeSheet} />}
      {sheet === 'templates' && (
        <TemplatePickerSheet
          type="qpcrTemplate"
          currentName={recipe.name}
          describeTemplate={describeRecipe}
          onChange={applyTemplate}
          onClose={closeSheet}
        />
      )}
      {sheet === 'saveTemplate' && (
        <SaveTemplateSheet type="qpcrTemplate" fields={recipe} onClose={closeSheet} />
      )}
    </>
  );
}
