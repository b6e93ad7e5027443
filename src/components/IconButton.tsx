// A round button with only an icon.
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, radius, type Colors } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isOnTopBar?: boolean;
  isDisabled?: boolean;
  color?: keyof Colors;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnTopBar = false,
  isDisabled,
  color = isOnTopBar ? 'onTopBar' : 'secondaryText',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.button, isOnTopBar && styles.onTopBar]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onTopBar: { backgroundColor: colors.topBarButton },
}));
