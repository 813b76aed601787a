import { useLocalValue } from '../../data/hooks';
import type { FileError } from '../../formats/fileError';
import { readResultFile } from '../../formats/results/readResultFile';
import type { ResultFile } from '../../formats/results/resultFile';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { SkeletonRows } from '../../ui/feedback/SkeletonRows';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { useAndroidBackButton } from '../../ui/layout/useAndroidBackButton';
import { formatFileError, formatFileErrorTitle } from '../common/formatFileError';
import { LocationFields } from './LocationFields';
import { SheetTable } from './SheetTable';
import { useColumnChooser, type ResultLocation } from './useColumnChooser';
import type { NamedContent } from './useResultFile';

type ColumnChooserProps = {
  input: NamedContent;
  initialLocation: ResultLocation | null;
  onFileRead: (file: ResultFile) => void;
  onClose: () => void;
};

function ErrorBanner({ error }: { error: FileError }) {
  if (error.code !== 'tableNotFound') {
    return (
      <Banner tone="error" title={formatFileErrorTitle(error)} message={formatFileError(error)} />
    );
  }
  return (
    <Banner
      tone="error"
      title="No wells in that column"
      message="The Well column must hold positions such as A1, or well numbers."
    />
  );
}

/** Lets the user pick the sheet, header row and columns of a file. */
export function ColumnChooserView({
  input,
  initialLocation,
  onFileRead,
  onClose,
}: ColumnChooserProps) {
  const { cqTerm } = useLocalValue('units');
  const chooser = useColumnChooser(input.content, initialLocation);
  const { preview, location, error } = chooser;
  const { position, cq } = location?.columns ?? {};
  const hasRequiredColumns = position !== undefined && cq !== undefined && position !== cq;
  useAndroidBackButton(onClose);

  async function readChosenTable(): Promise<void> {
    const result = await readResultFile(input.content, { location: location ?? undefined });
    if (!result.ok) return chooser.setError(result.error);
    onClose();
    onFileRead(result.value);
  }

  const footer = (
    <BottomActionBar>
      {error && <ErrorBanner error={error} />}
      {preview && !hasRequiredColumns && (
        <Text variant="subheadline" color="textSecondary" align="center">
          Choose one column for Well and another for {cqTerm}.
        </Text>
      )}
      <Button
        label="Use these columns"
        isDisabled={!hasRequiredColumns}
        onPress={readChosenTable}
      />
    </BottomActionBar>
  );
  return (
    <Screen
      surface="surface"
      header={<ScreenHeader title="Choose columns" subtitle={input.name} onBack={onClose} />}
      footer={footer}
    >
      {!preview && !error && <SkeletonRows />}
      {preview && location && (
        <ScrollContent>
          <LocationFields
            preview={preview}
            location={location}
            onSheetChange={chooser.setSheetIndex}
            onChange={chooser.setLocation}
          />
          <SheetTable preview={preview} location={location} />
        </ScrollContent>
      )}
    </Screen>
  );
}
