import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { DECLINE_REASONS, needsJob } from '../../../common/model/request';
import type { Decline, DeclineReason } from '../../../common/model/request';
import { strings } from '../../../common/strings';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Overlay } from '../../../components/Overlay';
import { ChoiceRow } from '../../../components/Row';
import { Content, Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { FormField } from '../../details/FormField';
import { useStorageAlert } from '../../shared/useStorageAlert';
import { useJobField } from './useJobField';

interface Props {
  charge: string;
  onDecline(decline: Decline): Promise<void>;
  onClose(): void;
}

/** Why a charge has no receipt, and which job it was for. */
export function DeclineForm({ charge, onDecline, onClose }: Props): ReactNode {
  const words = strings().requests;
  const scroller = useRef<ScrollViewInstance>(null);
  const [reason, setReason] = useState<DeclineReason>();
  const [problem, setProblem] = useState<string>();
  const alertIfFails = useStorageAlert(setProblem);
  const jobField = useJobField(scroller);
  const job = reason && needsJob(reason) ? jobField : undefined;

  function choose(chosen: DeclineReason): void {
    setReason(chosen);
    setProblem(undefined);
  }

  function submit(): void {
    if (!reason) return setProblem(words.reasonMissing);
    const checked = job ? job.check() : {};
    if (checked) void alertIfFails(onDecline({ reason, ...checked }));
  }

  const footer = (
    <>
      {problem && <Banner tone="failed" title={problem} />}
      <Button label={words.tellOffice} onPress={submit} />
    </>
  );
  return (
    <Overlay label={words.decline.receipt} onClose={onClose}>
      <Screen title={words.decline.receipt} onClose={onClose} footer={footer}>
        <Content ref={scroller}>
          <Text variant="strong">{charge}</Text>
          <Group title={words.why} role="radiogroup">
            {DECLINE_REASONS.map((one) => (
              <ChoiceRow
                key={one}
                role="radio"
                title={words.reasons[one]}
                checked={one === reason}
                onPress={() => choose(one)}
              />
            ))}
          </Group>
          {job && (
            <View onLayout={() => scroller.current?.scrollToEnd()} style={styles.field}>
              <FormField {...job.props} />
            </View>
          )}
        </Content>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({ field: { flexDirection: 'row' } });
