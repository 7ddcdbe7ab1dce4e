import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture } from '../common/model/capture';
import { radius, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { GroupHeading } from './Group';
import { Column } from './Screen';
import { GuardMoves } from './TapGuard';

export interface Section {
  title: string;
  items: readonly Capture[];
}

type Line = { key: string } & (
  { title: string } | { item: Capture; first: boolean; last: boolean }
);

function flattenSection({ title, items }: Section): Line[] {
  const rows = items.map((item, index) => ({
    key: item.id,
    item,
    first: index === 0,
    last: index === items.length - 1,
  }));
  return [{ key: title, title }, ...rows];
}

const getKey = (line: Line): string => line.key;
const getLineType = (line: Line): string => ('item' in line ? line.item.state : 'heading');
// An item that fails moves to the top, where the user must see it.
const LET_ITEMS_MOVE = { disabled: true };

interface Props {
  sections: readonly Section[];
  /** The search that the sections answer. Each new one is shown from its top. */
  query?: string;
  header?: ReactNode;
  footer?: ReactNode;
  renderRow(capture: Capture): ReactNode;
}

/** Captures in inset groups. Only the rows in view exist, however long the list is. */
export function CaptureList({ sections, query, header, footer, renderRow }: Props): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Line>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const lines = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const renderLine = useCallback(
    ({ item: line, index }: { item: Line; index: number }) => (
      <Column>
        {'item' in line ? (
          <View style={[styles.row, line.first && styles.first, line.last && styles.last]}>
            <GuardMoves place={`${index} ${line.key}`}>{renderRow(line.item)}</GuardMoves>
          </View>
        ) : (
          <View style={styles.heading}>
            <GroupHeading title={line.title} />
          </View>
        )}
      </Column>
    ),
    [renderRow, styles],
  );
  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={getKey}
      getItemType={getLineType}
      renderItem={renderLine}
      ListHeaderComponent={<Column>{header}</Column>}
      ListFooterComponent={<Column>{footer}</Column>}
      maintainVisibleContentPosition={LET_ITEMS_MOVE}
    />
  );
}

const useStyles = themed((colors) => ({
  heading: { paddingVertical: space.s },
  row: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.group,
  },
  first: {
    borderTopWidth: 0,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  last: {
    marginBottom: space.l,
    borderBottomLeftRadius: radius.group,
    borderBottomRightRadius: radius.group,
  },
}));
