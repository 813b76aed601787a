import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../../domain/dates';
import { formatCount, formatFixed } from '../../../domain/formatNumber';
import type { CqTerm } from '../../../domain/units';
import { getPngSize } from '../../../formats/figures/pngResolution';
import { useServices } from '../../../services/Services';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Separator } from '../../../ui/content/Separator';
import { Button } from '../../../ui/controls/Button';
import { SelectionIndicator } from '../../../ui/controls/SelectionIndicator';
import { Banner } from '../../../ui/feedback/Banner';
import { Row } from '../../../ui/layout/Row';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SIZE } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';
import { EXPORT_FORMATS, type ExportFormat, isFigureFormat } from './exportFormats';
import { FigurePreview, FigureSettings } from './FigureSettings';
import { type Figure, useFigure } from './useFigure';
import { type ExportState, useResultExport } from './useResultExport';

type ExportSheetProps = { isStale: boolean; onOpenMethods: () => void; onClose: () => void };

function describeFormats(
  { page, pageNumber, pageCount }: Figure,
  cqTerm: CqTerm,
): [ExportFormat, string][] {
  const size = getPngSize(page);
  const scope =
    pageCount > 1 ? `Page ${pageNumber} of ${pageCount}` : formatCount(page.panelCount, 'facet');
  const pngDescription = size
    ? `${scope} · ${size.resolutionDpi} dpi · ${formatFixed(size.widthPx, 0)} px wide`
    : 'Too large. Leave out the legend or use SVG.';
  return [
    ['png', pngDescription],
    ['svg', `${scope} · editable text`],
    ['csv', `Δ${cqTerm}, ΔΔ${cqTerm} and expression per sample`],
    ['xlsx', `Statistics, raw ${cqTerm} and a sheet for Prism`],
  ];
}

/** The sheet stays open for further formats, and would hide a snackbar. */
function ExportStatus({ state }: { state: ExportState }) {
  if (state.status === 'saved') return <Banner tone="accent" title={`Saved ${state.fileName}`} />;
  if (state.status !== 'failed') return null;
  return (
    <Banner
      tone="error"
      title="Couldn’t export"
      message="The result is unchanged. Free up space and try again, or choose another format."
    />
  );
}

export function ExportSheet({ isStale, onOpenMethods, onClose }: ExportSheetProps) {
  const { clock } = useServices();
  const { item, cqTerm } = useOpenResult();
  const [format, setFormat] = useState<ExportFormat>('png');
  const figure = useFigure();
  const { exportResult, state, pngCanvas } = useResultExport(format, figure);
  const details = [
    item.name,
    formatDateTime(item.createdAt, clock.getTimeMs()),
    isStale && 'out of date',
  ];
  const footer = (
    <>
      <ExportStatus state={state} />
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon={Download}
          label="Save"
          onPress={() => exportResult('saveFile')}
        />
        <Button
          flex={1.45}
          icon={Share}
          label={`Share ${EXPORT_FORMATS[format].shortName}`}
          onPress={() => exportResult('shareFile')}
        />
      </Row>
    </>
  );
  return (
    <>
      {pngCanvas}
      <Sheet
        title="Export"
        subtitle={details.filter(Boolean).join(' · ')}
        onClose={onClose}
        footer={footer}
      >
        <FigurePreview page={figure.page} />
        <View>
          <ListSection leadingWidth={SIZE.icon}>
            {describeFormats(figure, cqTerm).map(([name, description]) => (
              <ListRow
                key={name}
                role="radio"
                icon={EXPORT_FORMATS[name].icon}
                title={EXPORT_FORMATS[name].title}
                titleColor={name === format ? 'accent' : undefined}
                subtitle={description}
                isChecked={name === format}
                trailing={<SelectionIndicator kind="radio" isChecked={name === format} />}
                onPress={() => setFormat(name)}
              />
            ))}
          </ListSection>
          <Separator />
          <ListSection>
            {isFigureFormat(format) && <FigureSettings figure={figure} />}
            <ListRow icon={TextQuote} title="Copy methods and legend" onPress={onOpenMethods} />
          </ListSection>
        </View>
      </Sheet>
    </>
  );
}
