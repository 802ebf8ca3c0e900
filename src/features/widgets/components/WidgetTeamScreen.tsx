import { useClubGroups } from '@/providers/clubs';
import { useWidgets } from '@/providers/runtime';
import { ClubPickerPage } from '@/shared/components/league/ClubPickerPage';

export function WidgetTeamScreen() {
  const updateDefaults = useWidgets((widgets) => widgets.updateDefaults);
  return (
    <ClubPickerPage
      title="Widget team"
      noneLabel="My favourite"
      groups={useClubGroups()}
      chosenId={useWidgets((widgets) => widgets.defaults.clubId)}
      onChoose={(clubId) => updateDefaults({ clubId })}
    />
  );
}
