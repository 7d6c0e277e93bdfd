import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** One card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
