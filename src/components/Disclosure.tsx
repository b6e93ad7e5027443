// A heading that shows or hides the settings that few users need.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  isInitiallyOpen?: boolean;
  /** Keeps it open, so that an error inside cannot be hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  isInitiallyOpen = false,
  hasError = false,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.heading}
      >
        <AppText variant="rowTitle" color="primary">
          {title}
        </AppText>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
