import { Text } from '../ui/Text';

export function PageTitle({ children }: { children: string }) {
  return (
    <Text role="heading" size="title" weight="extrabold" className="tracking-[-0.5px]">
      {children}
    </Text>
  );
}
