import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../common/strings';
import { Spinner } from './Spinner';

export function Loading({ label = strings.loading }: { label?: string }): ReactNode {
  return (
    <View style={styles.centre}>
      <Spinner label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
