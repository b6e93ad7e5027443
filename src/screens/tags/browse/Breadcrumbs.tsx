// The path to the open folder. Tapping a part goes back to it.
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

interface BreadcrumbsProps {
  names: readonly string[];
  onSelect(index: number): void;
}

export function Breadcrumbs({ names, onSelect }: BreadcrumbsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      contentContainerStyle={styles.row}
    >
      {names.map((name, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-right" size={18} color="onTopBarSecondary" />}
          <Touchable role="link" label={name} onPress={() => onSelect(index)} style={styles.part}>
            <AppText
              variant="rowTitle"
              color={index === names.length - 1 ? 'onTopBar' : 'onTopBarSecondary'}
            >
              {name}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingHorizontal: spacing.md },
  part: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
