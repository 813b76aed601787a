import { useState } from 'react';
import { formatTrimmed } from '../../../domain/formatNumber';
import type { RtProtocol } from '../../../domain/reverseTranscription/rtProtocol';
import { calculateSlotVolumeUl } from '../../../domain/reverseTranscription/validateRtProtocol';
import { ListRow } from '../../../ui/content/ListRow';
import { TemplatePickerSheet } from '../../common/TemplatePickerSheet';

type TemplatePickerRowProps = { protocol: RtProtocol; onChange: (protocol: RtProtocol) => void };

function describeProtocol(protocol: RtProtocol): string {
  const slotText = formatTrimmed(calculateSlotVolumeUl(protocol));
  return `${formatTrimmed(protocol.reactionVolumeUl)} µL reaction, up to ${slotText} µL RNA`;
}

export function TemplatePickerRow({ protocol, onChange }: TemplatePickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Template"
        value={`${protocol.name}, ${formatTrimmed(protocol.reactionVolumeUl)} µL`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TemplatePickerSheet
          type="rtTemplate"
          currentName={protocol.name}
          describeTemplate={describeProtocol}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
