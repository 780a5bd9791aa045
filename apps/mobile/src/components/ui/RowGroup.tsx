import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** Puts a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
