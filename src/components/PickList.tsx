import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListEntry } from '../common/model/docTypes';
import type { ListSearch } from '../common/model/pickListSearch';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { Group, GroupHeading } from './Group';
import { Plus } from './icons';
import { Input } from './Input';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Column, Content, Screen } from './Screen';

const MOST_SHOWN = 25;
const PREPARE_AFTER_MS = 100;

interface Props {
  label: string;
  list: ListSearch;
  recent: readonly ListEntry[];
  /** Offers nothing that the list lacks. */
  listOnly?: boolean;
  onPick(value: string): void;
  onClose(): void;
}

/** Searches a list by number or name. Unless `listOnly`, text that it lacks can be used too. */
export function PickList({ label, list, recent, listOnly, onPick, onClose }: Props): ReactNode {
  const words = strings().pickList;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { entries, total } = useMemo(() => list.search(query, MOST_SHOWN), [list, query]);
  // The index is built while the keyboard slides in, and not under the first key.
  useEffect(() => {
    const timer = setTimeout(list.prepare, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [list]);
  const rows = (shown: readonly ListEntry[]): ReactNode =>
    shown.map(({ value, label: name }, index) => (
      <Row key={index} title={name || value} detail={name && value} onPress={() => onPick(value)} />
    ));

  return (
    <Overlay label={label} onClose={onClose}>
      <Screen title={label} onClose={onClose}>
        <Column>
          <View style={styles.search}>
            <Input
              field={{ label: words.search }}
              placeholder={words.placeholder}
              value={typed}
              autoFocus
              autoCapitalize="none"
              enterKeyHint="search"
              onChangeText={setTyped}
            />
          </View>
        </Column>
        <Content>
          {!query && recent.length > 0 && <Group title={words.recent}>{rows(recent)}</Group>}
          {total > 0 && (
            <Group
              title={query ? words.matches(total) : words.all}
              footnote={total > entries.length ? words.more(total - entries.length) : undefined}
            >
              {rows(entries)}
            </Group>
          )}
          {listOnly && total === 0 && <GroupHeading title={words.noMatch} />}
          {!listOnly && query !== '' && !list.find(query) && (
            <Group title={total === 0 ? words.noMatch : undefined}>
              <Row
                glyph={Plus}
                color="accent"
                title={words.use(query)}
                onPress={() => onPick(query)}
              />
            </Group>
          )}
        </Content>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: space.xs, paddingBottom: space.m } });
