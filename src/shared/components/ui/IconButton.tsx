import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  colour?: string;
}

export function IconButton({ icon, label, colour, ...tap }: Props) {
  return (
    <Tap
      aria-label={label}
      className={`size-11 items-center justify-center ${tap.disabled ? 'opacity-30' : ''}`}
      {...tap}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Tap>
  );
}
