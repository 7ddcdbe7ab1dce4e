import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  label: string;
  /** Android's Back and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** Tells the overlay around another that it is covered. */
const SetCovered = createContext<(covered: boolean) => void>(() => undefined);

/** Covers the screen and takes the focus for as long as it is mounted. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const [covered, setCovered] = useState(false);
  const setOuterCovered = useContext(SetCovered);
  useEffect(() => {
    setOuterCovered(true);
    return () => setOuterCovered(false);
  }, [setOuterCovered]);
  return (
    <Modal
      aria-label={label}
      // Only a browser draws the inner overlay outside this one, and would go on reading this one out.
      aria-hidden={covered && Platform.OS === 'web'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* Android draws a modal in its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.fill}>
        <SetCovered value={setCovered}>{children}</SetCovered>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
