import { playHaptic } from '../haptics';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChoiceProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress?: () => void;
  /** Leave undefined for a button. With a value, the role defaults to radio. */
  selected?: boolean;
}

/** The role, state and haptic that chips, tiles, segments and option cards share. */
export function Choice({ label, onPress, selected, ...props }: ChoiceProps) {
  function handlePress() {
    playHaptic('selection');
    onPress?.();
  }

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={handlePress}
      {...props}
    />
  );
}
