import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../common/strings';
import { themed } from '../../common/theme/themed';
import { Button } from '../../components/Button';
import { CameraView } from '../../components/CameraView';
import type { CameraStatus, CameraViewProps } from '../../components/CameraView.types';
import { EmptyState } from '../../components/EmptyState';
import { CameraOff } from '../../components/icons';
import { Loading } from '../../components/Loading';
import { Content } from '../../components/Screen';

interface Props extends Omit<CameraViewProps, 'label'> {
  status: CameraStatus;
  onOpenSettings(): void;
}

/** The live picture, or why there is none. The camera stays mounted, to notice a later grant. */
export function Viewfinder({ status: { state }, onOpenSettings, ...camera }: Props): ReactNode {
  const words = strings().capture;
  const styles = useStyles();
  const [attempt, setAttempt] = useState(0);
  const retry = { label: strings().tryAgain, onPress: () => setAttempt(attempt + 1) };
  const allow = { label: words.openSettings, onPress: onOpenSettings };
  const [title, body, remedy] =
    state === 'denied'
      ? [words.deniedTitle, words.deniedBody, allow]
      : [words.unavailableTitle, words.unavailableBody, retry];
  return (
    <View style={styles.frame}>
      <CameraView key={attempt} {...camera} label={words.camera} />
      {state !== 'ready' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {state === 'starting' ? (
            <Loading label={words.starting} />
          ) : (
            <Content>
              <EmptyState glyph={CameraOff} title={title} body={body}>
                <Button {...remedy} />
              </EmptyState>
            </Content>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  cover: { backgroundColor: colors.group },
}));
