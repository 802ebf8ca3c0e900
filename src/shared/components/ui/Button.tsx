import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: 'bg-lime', tone: 'onlime' },
  plain: { ground: 'bg-raised', tone: 'ink' },
  danger: { ground: 'bg-loss-tint', tone: 'loss' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, icon, look = 'primary', className = '', ...tap }: Props) {
  const { ground, tone } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-md px-4 py-2 ${ground} ${tap.disabled ? 'opacity-50' : ''} ${className}`}
      {...tap}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}
