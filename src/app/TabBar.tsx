import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { useRuntime } from '@/providers/runtime';
import { Icon } from '@/shared/components/ui/Icon';
import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

const TABS = [
  { name: 'Tables', icon: 'trophy' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Predictor', icon: 'git-branch' },
  { name: 'Settings', icon: 'settings' },
] as const;

// iOS has no tab trait, and would not say that it can be tapped.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { league } = useRuntime();
  const current = state.routes[state.index]?.name;

  // The division that the fan was looking at follows them from tab to tab.
  const open = (name: string) => {
    const divisionId = league.getState().viewedDivisionId;
    navigation.navigate(name, divisionId && name !== 'Settings' ? { divisionId } : undefined);
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Tap
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isCurrent}
            className="min-h-13 flex-1 items-center justify-center gap-0.5 py-1"
            onPress={() => open(name)}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} tone={tone} />
            <Text size="xs" weight="semibold" tone={tone} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
