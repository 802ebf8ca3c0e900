import { useClubGroups } from '@/providers/clubs';
import { useFavouriteId, useRuntime } from '@/providers/runtime';
import { ClubPickerPage } from '@/shared/components/league/ClubPickerPage';

export function FavouriteScreen() {
  const { settings, league } = useRuntime();

  const choose = (clubId: string | null) => {
    settings.getState().update({ favouriteClubId: clubId });
    // The tabs open on the viewed division, and the fan now wants their new club's.
    const viewedDivisionId = clubId && league.getState().clubDivisions.get(clubId);
    if (viewedDivisionId) league.setState({ viewedDivisionId });
  };

  return (
    <ClubPickerPage
      title="Favourite team"
      noneLabel="No favourite"
      groups={useClubGroups()}
      chosenId={useFavouriteId()}
      onChoose={choose}
    />
  );
}
