import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../common/strings';
import { space } from '../../../common/theme';
import { ActionRow } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Overlay } from '../../../components/Overlay';
import { Content, Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { RequestCard } from './useRequestCards';

interface Props {
  cards: RequestCard[];
  onClose(): void;
  /** What lies over the list. */
  children: ReactNode;
}

export function RequestList({ cards, onClose, children }: Props): ReactNode {
  const { title: heading } = strings().requests;
  return (
    <Overlay label={heading} onClose={onClose}>
      <Screen title={heading} onClose={onClose}>
        <Content>
          <Group>
            {cards.map(({ id, title, body, actions }) => (
              <View key={id} role="group" aria-label={title} style={styles.card}>
                <View>
                  <Text variant="strong">{title}</Text>
                  <Text variant="secondary" color="secondary">
                    {body}
                  </Text>
                </View>
                <ActionRow actions={actions} />
              </View>
            ))}
          </Group>
        </Content>
      </Screen>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m, padding: space.l } });
