import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Capture } from '../../common/model/capture';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import { SuggestedMark } from '../../components/Field';
import { Group } from '../../components/Group';
import { ChoiceRow } from '../../components/Row';
import { SwitchMark } from '../../components/SwitchMark';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';

const words = (): Strings['refund'] => strings().refund;

interface SwitchProps {
  draft: Capture | undefined;
  onChange(refund: boolean): void;
}

/** For the title bar, where it stays in view however long the form is. */
export function RefundTool({ draft, onChange }: SwitchProps): ReactNode {
  const checked = draft?.refund ?? false;
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.tool}
    >
      <SwitchMark checked={checked} />
      <Text variant="caption" color={draft?.refundSuggested ? 'waiting' : 'text'}>
        {words().label}
      </Text>
    </Tappable>
  );
}

/** For a window whose title bar has no room for `RefundTool`. */
export function RefundSwitch({ draft, onChange }: SwitchProps): ReactNode {
  const checked = draft?.refund ?? false;
  return (
    <Group>
      <ChoiceRow
        role="switch"
        title={words().label}
        detail={checked ? words().hint : undefined}
        checked={checked}
        onPress={() => onChange(!checked)}
      >
        {draft?.refundSuggested && <SuggestedMark />}
      </ChoiceRow>
    </Group>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'center', paddingTop: space.xs, paddingHorizontal: space.s },
});
