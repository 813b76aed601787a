import { ListRow, type ListRowProps } from '../content/ListRow';
import { SelectionIndicator } from './SelectionIndicator';

type ChoiceRowProps = Omit<ListRowProps, 'role' | 'leading'> & {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
};

/** A checkbox or radio button that fills a list row. */
export function ChoiceRow(props: ChoiceRowProps) {
  return (
    <ListRow
      {...props}
      leading={<SelectionIndicator kind={props.role} isChecked={props.isChecked} />}
    />
  );
}
