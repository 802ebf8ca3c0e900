import { useClubGroups } from '@/providers/clubs';
import { useSettings } from '@/providers/runtime';
import { Page } from '@/shared/components/layout/Page';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { ClubGrid } from '@/shared/components/league/ClubGrid';
import { AppMark } from '@/shared/components/ui/AppMark';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { useRoom } from '@/shared/hooks/useRoom';

export function OnboardingScreen() {
  const { gutter } = useRoom();
  const update = useSettings((settings) => settings.update);
  const finish = (favouriteClubId: string) => update({ favouriteClubId, onboarded: true });

  const header = (
    <View className="flex-row items-center gap-3 pt-6 pb-3" style={{ paddingHorizontal: gutter }}>
      <AppMark size={44} />
      <Text size="lg" weight="extrabold" maxFontSizeMultiplier={1.5} className="flex-1">
        Stramash
      </Text>
      <Button look="plain" label="Skip" onPress={() => update({ onboarded: true })} />
    </View>
  );

  const welcome = (
    <View className="gap-2 pt-4">
      <PageTitle>Who do you follow?</PageTitle>
      <Text size="md" tone="muted">
        Welcome! Pick your club, and we’ll open on its table. You can change it later.
      </Text>
    </View>
  );

  return (
    <Page header={header}>
      <ClubGrid groups={useClubGroups()} chosenId={null} onChoose={finish} header={welcome} />
    </Page>
  );
}
