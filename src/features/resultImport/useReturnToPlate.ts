import { useStackNavigation } from '../common/routes';

/** Returns a function that leaves the import for a plate's editor, without opening it twice. */
export function useReturnToPlate(): (plateId: string) => void {
  const navigation = useStackNavigation();
  return (plateId) => {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    const isEditorBelow =
      name === 'PlateEditor' && 'plateId' in params && params.plateId === plateId;
    if (isEditorBelow) navigation.goBack();
    else navigation.replace('PlateEditor', { plateId });
  };
}
