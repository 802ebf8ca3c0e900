import Constants from 'expo-constants';

import { Section } from '@/shared/components/layout/Section';
import { AppMark } from '@/shared/components/ui/AppMark';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { ListRow } from '@/shared/components/ui/ListRow';

export function About() {
  const version = Constants.expoConfig?.version;
  return (
    <Section icon="information-circle-outline" title="About">
      <Card>
        <ListRow
          title="Stramash"
          detail={version && `Version ${version}`}
          leading={<AppMark size={38} />}
        />
        <ListRow
          title="No data is collected"
          detail="No account, no analytics, no identifiers. The app asks for league tables and fixtures, and nothing else."
          leading={<IconTile icon="shield-checkmark-outline" tint="win" />}
          className="border-t border-line"
        />
        <ListRow
          title="An unofficial app"
          detail="Not connected with the league or any club. The badges are our own drawings."
          leading={<IconTile icon="flag-outline" tint="muted" />}
          className="border-t border-line"
        />
      </Card>
    </Section>
  );
}
