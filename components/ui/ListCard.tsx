import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Divider } from './Divider';
import { joinClassNames } from './joinClassNames';

/** A card with a divider between its direct children, which set their own vertical padding. */
export function ListCard({ className, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={joinClassNames('rounded-card bg-surface px-4 py-0.5', className)}
      {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
