import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { radius, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Text } from './Text';

export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text heading={2} variant="label" color="secondary" style={useStyles().aside}>
      {title}
    </Text>
  );
}

interface Props {
  title?: string;
  footnote?: string;
  role?: Role;
  children: ReactNode;
}

/** An inset group of rows with a line between each two. */
export function Group({ title, footnote, role, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <GroupHeading title={title} />}
      <View role={role} aria-label={role && title} style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footnote && (
        <Text variant="secondary" color="secondary" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  section: { gap: space.s },
  aside: { paddingHorizontal: space.l },
  group: { backgroundColor: colors.group, borderRadius: radius.group },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.l,
    backgroundColor: colors.separator,
  },
}));
