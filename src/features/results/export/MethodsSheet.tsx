import { useState } from 'react';
import { createMethodsText } from '../../../domain/analysis/methodsText';
import { createFigureLegend } from '../../../domain/charts/figureLegend';
import { createRichText, getPlainText, type RichText } from '../../../domain/charts/richText';
import { useServices } from '../../../services/Services';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Text } from '../../../ui/content/Text';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SPACING } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';

type CopyableTextProps = { title: string; copyLabel: string; text: RichText };

function CopyableText({ title, copyLabel, text }: CopyableTextProps) {
  const { device } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await device.writeClipboardText(getPlainText(text));
    setIsCopied(true);
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: isCopied ? 'Copied' : copyLabel, onPress: copyText }}
      />
      <Text selectable variant="subheadline" style={{ paddingHorizontal: SPACING.xs }}>
        <RichSpans text={text} />
      </Text>
    </>
  );
}

export function MethodsSheet({ onClose }: { onClose: () => void }) {
  const openResult = useOpenResult();
  const methodsText = createRichText(createMethodsText(openResult.result, openResult.cqTerm));
  return (
    <Sheet title="Methods and legend" subtitle={openResult.item.name} onClose={onClose}>
      <CopyableText
        title="Figure legend"
        copyLabel="Copy legend"
        text={createFigureLegend(openResult)}
      />
      <CopyableText title="Methods" copyLabel="Copy methods" text={methodsText} />
    </Sheet>
  );
}
