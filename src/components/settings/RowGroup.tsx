import { Children, Fragment, type ReactElement, type ReactNode } from 'react';

import { Card, Divider } from '../ui';

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="rows">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
