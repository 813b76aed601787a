import { Children, Fragment, isValidElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { SurfaceContext } from '../theme/surface';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Separator } from './Separator';

type ListSectionProps = {
  children: ReactNode;
  /** Width of the rows' icon or leading element. Separators start after it. */
  leadingWidth?: number;
};

/** Rows with separators: a card on a grey screen, and flat on any other surface. */
export function ListSection({ children, leadingWidth }: ListSectionProps) {
  const surface = useContext(SurfaceContext);
  const rowPadding = surface === 'surface' ? SPACING.xs : SPACING.lg;
  const leftInset = rowPadding + (leadingWidth ? leadingWidth + SPACING.md : 0);
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Separator leftInset={leftInset} />}
        {row}
      </Fragment>
    ));
  return surface === 'background' ? <Card>{rows}</Card> : <View>{rows}</View>;
}
