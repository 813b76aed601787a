import { subtractDecimals, sumDecimals } from '../decimalArithmetic';
import { type Result, SUCCESS } from '../result';

type ProtocolVolumes = {
  reactionVolumeUl: number;
  components: readonly { volumePerReactionUl: number }[];
};

type RtProtocolError = {
  code: 'slotNotPositive';
  componentVolumeUl: number;
  reactionVolumeUl: number;
};

export function sumComponentVolumesUl(components: ProtocolVolumes['components']): number {
  return sumDecimals(components.map((component) => component.volumePerReactionUl));
}

/** Returns the volume that RNA and water share in one reaction. */
export function calculateSlotVolumeUl(protocol: ProtocolVolumes): number {
  return subtractDecimals(protocol.reactionVolumeUl, sumComponentVolumesUl(protocol.components));
}

export function validateRtProtocol(protocol: ProtocolVolumes): Result<void, RtProtocolError> {
  if (calculateSlotVolumeUl(protocol) > 0) return SUCCESS;
  const { reactionVolumeUl, components } = protocol;
  const componentVolumeUl = sumComponentVolumesUl(components);
  return { ok: false, error: { code: 'slotNotPositive', componentVolumeUl, reactionVolumeUl } };
}
