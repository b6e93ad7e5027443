// The label, help and error around every field.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  help?: string;
  /** Replaces help while it is set. */
  error?: string;
}

export function FieldFrame({
  label,
  help,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error ?? help;
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'dangerText' : 'secondaryText'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
