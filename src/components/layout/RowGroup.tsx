import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of rows, with a line between each. */
const RowGroup = ({ children, ...props }: ViewProps) => (
  <Card style={styles.group} {...props}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 2 } });

export default RowGroup;
