import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

import { BackHeader } from '../layout/BackHeader';
import { Page } from '../layout/Page';
import { Button } from '../ui/Button';
import { ClubGrid, type ClubGroup } from './ClubGrid';

interface Props {
  title: string;
  /** Names the choice of no club. */
  noneLabel: string;
  groups: readonly ClubGroup[];
  chosenId: string | null;
  onChoose: (clubId: string | null) => void;
}

export function ClubPickerPage({ title, noneLabel, onChoose, ...grid }: Props) {
  const navigation = useAppNavigation();
  const isNoneChosen = grid.chosenId === null;
  const choose = (clubId: string | null) => {
    // A second tap can land while the page slides away, and would go back twice.
    if (!navigation.isFocused()) return;
    onChoose(clubId);
    navigation.goBack();
  };

  const none = (
    <Button
      look={isNoneChosen ? 'primary' : 'plain'}
      icon={isNoneChosen ? 'checkmark' : undefined}
      label={noneLabel}
      className="mt-2"
      onPress={() => choose(null)}
    />
  );
  return (
    <Page header={<BackHeader title={title} />}>
      <ClubGrid {...grid} onChoose={choose} header={none} />
    </Page>
  );
}
