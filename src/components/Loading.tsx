import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../common/strings';
import { Spinner } from './Spinner';

export function Loading({ label = strings().loading }: { label?: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.centre}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
