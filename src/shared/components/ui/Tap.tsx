import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native-css/components/Pressable';

/** Anything that can be tapped. It dims while pressed. */
export function Tap({ className = '', role = 'button', disabled, ...rest }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`${disabled ? '' : 'active:opacity-60'} ${className}`}
      {...rest}
    />
  );
}
