import { DIVISIONS } from '@/league/divisions';
import { useClub, useDivisionOf } from '@/providers/clubs';
import { useFavouriteId, useSettings } from '@/providers/runtime';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { Page } from '@/shared/components/layout/Page';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Pill } from '@/shared/components/ui/Pill';
import { Segmented, type Segment } from '@/shared/components/ui/Segmented';
import { View } from '@/shared/components/ui/View';
import { useAppNavigation } from '@/shared/hooks/useAppNavigation';
import { useRoom } from '@/shared/hooks/useRoom';
import type { ThemeChoice } from '@/state/types';

import { About } from './About';
import { SavedTables } from './SavedTables';

const THEMES: Segment<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { gutter } = useRoom();
  const favouriteId = useFavouriteId();
  const favourite = useClub(favouriteId);
  const division = DIVISIONS[useDivisionOf(favouriteId)];
  const theme = useSettings((settings) => settings.theme);
  const update = useSettings((settings) => settings.update);

  const header = (
    <View className="items-start py-2.5" style={{ paddingHorizontal: gutter }}>
      <PageTitle>Settings</PageTitle>
      <Pill icon="lock-closed-outline" label="Kept on this phone" />
    </View>
  );

  return (
    <Page header={header}>
      <PageScroll>
        <Card>
          <ListRow
            title="Favourite team"
            detail={favourite ? `${favourite.name} · ${division.name}` : 'None chosen'}
            leading={
              favourite ? <Badge club={favourite} size={38} /> : <IconTile icon="star-outline" />
            }
            onPress={() => navigation.navigate('Favourite')}
          />
          <ListRow
            title="Widgets"
            detail="The table on your home screen"
            leading={<IconTile icon="grid-outline" tint="cyan" />}
            className="border-t border-line"
            onPress={() => navigation.navigate('Widgets')}
          />
        </Card>
        <Section icon="color-palette-outline" title="Theme">
          <Segmented
            label="Theme"
            segments={THEMES}
            value={theme}
            onChange={(choice) => update({ theme: choice })}
          />
        </Section>
        <SavedTables />
        <BelowTheFold>
          <About />
        </BelowTheFold>
      </PageScroll>
    </Page>
  );
}
