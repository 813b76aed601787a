import { memo, type Ref } from 'react';
import Svg, { G, Path, Rect, Text as SvgText, TSpan } from 'react-native-svg';
import { FIGURE_FONT_FAMILY } from '../../domain/charts/chartStyle';
import type { Typeface } from '../../domain/charts/measureText';
import type { TextRun } from '../../domain/charts/richText';
import {
  type Drawing,
  formatPoint,
  formatTextTransform,
  listTextSpans,
  type Shape,
} from '../../domain/charts/shapes';
import { getFontFamily } from '../theme/fonts';

type DrawingViewProps = { drawing: Drawing; width?: number; height?: number; ref?: Ref<Svg> };

function getFontProps({ isItalic, isBold }: TextRun, typeface: Typeface) {
  if (typeface === 'inter') return { fontFamily: getFontFamily(isBold ? '700' : '500', isItalic) };
  return {
    fontFamily: FIGURE_FONT_FAMILY,
    fontStyle: isItalic ? 'italic' : 'normal',
    fontWeight: isBold ? 'bold' : 'normal',
  } as const;
}

function ShapeView({ shape, typeface }: { shape: Shape; typeface: Typeface }) {
  if (shape.kind === 'path') return <Path d={shape.pathData} {...shape.paint} />;
  return (
    <SvgText
      x={shape.x}
      y={shape.y}
      fill={shape.color}
      textAnchor={shape.anchor}
      transform={formatTextTransform(shape)}
    >
      {listTextSpans(shape).map((span, index) => (
        <TSpan key={index} dy={span.dy} fontSize={span.fontSize} {...getFontProps(span, typeface)}>
          {span.text}
        </TSpan>
      ))}
    </SvgText>
  );
}

/** Renders `drawing`, scaled to fit `width` and `height`. */
export const DrawingView = memo(function DrawingView({
  drawing,
  width = drawing.width,
  height = drawing.height,
  ref,
}: DrawingViewProps) {
  return (
    <Svg ref={ref} width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.backgroundColor && (
        // The overhang covers the strip that rounding to whole pixels leaves at an edge.
        <Rect
          x={-1}
          y={-1}
          width={drawing.width + 2}
          height={drawing.height + 2}
          fill={drawing.backgroundColor}
        />
      )}
      {drawing.groups.map(({ x, y, shapes }, groupIndex) => (
        <G key={groupIndex} transform={`translate(${formatPoint(x, y)})`}>
          {shapes.map((shape, index) => (
            <ShapeView key={index} shape={shape} typeface={drawing.typeface} />
          ))}
        </G>
      ))}
    </Svg>
  );
});
