// Narrow fields side by side, with the first error below them at full width.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Row';
import { spacing } from '../../../../theme/tokens';

export function FieldRow({
  errors,
  children,
}: {
  errors: (string | undefined)[];
  children: ReactNode;
}): ReactElement {
  const error = errors.find((text) => text !== undefined);
  return (
    <View style={styles.group}>
      <Row>{children}</Row>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="dangerText">
          {error}
        </AppText>
      )}
    </View>
  );
}

/** Marks a field in a FieldRow as invalid without repeating the text. */
export function hideErrorText(error: string | undefined): string | undefined {
  return error && '';
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
