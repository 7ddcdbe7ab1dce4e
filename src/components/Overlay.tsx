import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  label: string;
  /** Android's Back and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the screen and takes the focus for as long as it is mounted. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* Android draws a modal in its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
