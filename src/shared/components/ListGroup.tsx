import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  /** Where the dividers start; by default at the text of a row with an icon. */
  dividerInset?: number;
}

/** A card of rows with hairlines between them. */
export function ListGroup({ children, dividerInset = 64 }: ListGroupProps): ReactNode {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={{ marginLeft: dividerInset }} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
