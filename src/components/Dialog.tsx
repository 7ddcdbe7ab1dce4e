import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../common/strings';
import { radius, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Button, type Action } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useBreakpoints } from './useBreakpoints';

export interface Question {
  title: string;
  body: string;
  actions?: readonly Action[];
  cancelLabel?: string;
}

interface Props extends Question {
  /** Called on Cancel, and before the chosen action. */
  onClose(): void;
}

/** A question at the bottom of the screen. Cancel comes last, where a hasty second tap lands. */
export function Dialog({ title, body, actions = [], cancelLabel, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { largeText } = useBreakpoints();
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top + space.m, paddingBottom: bottom + space.m }]}>
        <ScrollView style={styles.card} contentContainerStyle={styles.content}>
          <Text heading={2} variant={largeText ? 'strong' : 'title'}>
            {title}
          </Text>
          <Text variant={largeText ? 'secondary' : 'body'} color="secondary" style={styles.body}>
            {body}
          </Text>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
          <Button label={cancelLabel ?? strings().cancel} look="secondary" onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
    backgroundColor: colors.scrim,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.group * 2,
    backgroundColor: colors.group,
  },
  content: { gap: space.s, padding: space.l, paddingTop: space.xl },
  body: { marginBottom: space.m },
}));
