import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings, type Strings } from '../../common/strings';
import { themed } from '../../common/theme/themed';
import { Button } from '../../components/Button';
import { CameraView } from '../../components/CameraView';
import type { CameraStatus, CameraViewProps } from '../../components/CameraView.types';
import { EmptyState } from '../../components/EmptyState';
import { CameraOff } from '../../components/icons';
import { Loading } from '../../components/Loading';
import { Content } from '../../components/Screen';

const words = (): Strings['capture'] => strings().capture;

interface Props extends Omit<CameraViewProps, 'label'> {
  status: CameraStatus;
  onOpenSettings(): void;
}

/** The live picture, or why there is none. The camera stays mounted, to notice a later grant. */
export function Viewfinder({ status: { state }, onOpenSettings, ...camera }: Props): ReactNode {
  const styles = useStyles();
  const [attempt, setAttempt] = useState(0);
  return (
    <View style={styles.frame}>
      <CameraView key={attempt} {...camera} label={words().camera} />
      {state !== 'ready' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {state === 'starting' ? (
            <Loading label={words().starting} />
          ) : (
            <Content>
              {state === 'denied' ? (
                <EmptyState glyph={CameraOff} title={words().deniedTitle} body={words().deniedBody}>
                  <Button label={words().openSettings} onPress={onOpenSettings} />
                </EmptyState>
              ) : (
                <EmptyState
                  glyph={CameraOff}
                  title={words().unavailableTitle}
                  body={words().unavailableBody}
                >
                  <Button label={strings().tryAgain} onPress={() => setAttempt(attempt + 1)} />
                </EmptyState>
              )}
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
