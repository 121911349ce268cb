import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface ItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row's share of a rounded panel. Use it directly in a virtualised list. */
export function ListGroupItem({
  index,
  itemCount,
  children,
}: ItemProps): ReactNode {
  return (
    <View
      style={[
        styles.item,
        index === 0 ? styles.first : styles.divided,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** Rows on one rounded panel, with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  last: {
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.control },
});
